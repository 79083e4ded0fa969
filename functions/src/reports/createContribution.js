/** Returns a contribution that has earned nothing, overlaid with `fields`. */
export function createContribution(fields) {
  return {
    isReporter: false,
    isCleaner: false,
    isNameHidden: false,
    locatorPoints: 0,
    reportedAt: null,
    locatorPeriodIds: [],
    cleanerPoints: 0,
    cleanedAt: null,
    cleanerPeriodIds: [],
    ...fields,
  };
}
