const HAZARDOUS_MULTIPLIER = 2;

function applyMultiplier(points, isHazardous) {
  return isHazardous ? points * HAZARDOUS_MULTIPLIER : points;
}

export function getLocatorPoints({isHazardous}) {
  return applyMultiplier(1, isHazardous);
}

export function getCleanerPoints({isHazardous, isReporter}) {
  return applyMultiplier(isReporter ? 1 : 2, isHazardous);
}
