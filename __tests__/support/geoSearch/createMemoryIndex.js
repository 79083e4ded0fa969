import {LAYERS, MAX_RANGE_COUNT} from '../../../src/services/firebase/geoIndex';

const INDEX_ENTRIES_PER_READ = 1000;

/** Returns the index of the first document whose geohash is not below `geohash`. */
function findLowerBound(documents, geohash) {
  let low = 0;
  let high = documents.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (documents[middle].geohash < geohash) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Answers createGeoIndex's two queries from `matches`, and adds what Firestore would bill to readCount. */
export function createMemoryIndex(matches, layer = 'reports') {
  const documents = [...matches].sort((first, second) =>
    first.geohash < second.geohash ? -1 : 1,
  );
  const getBounds = range =>
    range.map(geohash => findLowerBound(documents, geohash));

  const index = {
    limits: LAYERS[layer].limits,
    readCount: 0,
    async countRange(range, maxCount = MAX_RANGE_COUNT) {
      const [start, end] = getBounds(range);
      const count = Math.min(end - start, maxCount);
      index.readCount += Math.max(1, Math.ceil(count / INDEX_ENTRIES_PER_READ));
      return count;
    },
    async fetchRange(range, {cursor, pageSize}) {
      const [start, end] = getBounds(range);
      const offset = cursor ?? start;
      const items = documents.slice(offset, Math.min(offset + pageSize, end));
      index.readCount += Math.max(1, items.length);
      const isFull = items.length === pageSize;
      return {items, nextCursor: isFull ? offset + pageSize : null};
    },
  };
  return index;
}
