/** Orders hazardous categories first, then by `order`. */
export function compareCategoryPriority(first, second) {
  return (
    Number(second.hazardous) - Number(first.hazardous) ||
    first.order - second.order
  );
}

export function hasHazardousCategory(categories) {
  return categories.some(category => category.hazardous);
}
