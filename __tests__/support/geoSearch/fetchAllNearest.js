import {fetchNearestPage} from '../../../src/utils/geoSearch/fetchNearestPage';

/** Returns the items of every page from `cursor` on. */
export async function fetchAllNearest(index, area, cursor = null) {
  const {items, nextCursor} = await fetchNearestPage(index, area, cursor);
  return nextCursor
    ? [...items, ...(await fetchAllNearest(index, area, nextCursor))]
    : items;
}
