export const MAX_BIN_DISTANCE_METERS = 2000;

/** Returns the search for the active bins near `report` that accept any of its categories. */
export function getSuitableBinSearch({lat, lon, categoryIds}) {
  return {
    layer: 'bins',
    center: {lat, lon},
    radiusMeters: MAX_BIN_DISTANCE_METERS,
    categoryIds,
  };
}

export function getMatchingCategoryIds(bin, report) {
  return report.categoryIds.filter(id => bin.categoryIds.includes(id));
}
