/** Returns each category that has reports, largest first, with its `count` and its `fraction` of the pie. */
export function getCategorySlices(categoryCounts, getCategory) {
  const total = categoryCounts.reduce(
    (sum, counts) => sum + counts.registeredCount,
    0,
  );
  return categoryCounts
    .filter(counts => counts.registeredCount > 0)
    .map(({key, registeredCount}) => ({
      ...getCategory(key),
      count: registeredCount,
      fraction: registeredCount / total,
    }))
    .sort(
      (first, second) =>
        second.count - first.count || first.order - second.order,
    );
}
