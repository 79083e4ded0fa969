/** Orders hazardous categories first, then by `order`. */
export function compareCategoryPriority(first, second) {
  return (
    Number(second.hazardous) - Number(first.hazardous) ||
    first.order - second.order
  );
}

/** Returns the category that decides a report's pin colour and sort position. */
export function getPrimaryCategory(categories) {
  return [...categories].sort(compareCategoryPriority)[0];
}

export function hasHazardousCategory(categories) {
  return categories.some(category => category.hazardous);
}
