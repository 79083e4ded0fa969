/** Keeps the first item for each value of getKey(item). */
export function removeDuplicates(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    if (!itemsByKey.has(getKey(item))) {
      itemsByKey.set(getKey(item), item);
    }
  }
  return [...itemsByKey.values()];
}
