import {isInsideArea} from './areas';

/** Applies a search's area and categories to a document that came from elsewhere. */
export function matchesSearch(document, search) {
  const {categoryIds = []} = search;
  return (
    isInsideArea(document, search) &&
    (categoryIds.length === 0 ||
      categoryIds.some(id => document.categoryIds.includes(id)))
  );
}
