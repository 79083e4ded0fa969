/** Only a report's document id equals its clientId. */
function findNestedReport(value, reportId) {
  if (value === null || typeof value !== 'object') {
    return undefined;
  }
  if (value.id === reportId && value.clientId === reportId && value.status) {
    return value;
  }
  for (const child of Object.values(value)) {
    const report = findNestedReport(child, reportId);
    if (report) {
      return report;
    }
  }
  return undefined;
}

/** Returns `{data, syncedAt}` for the newest copy of a report in any query result, or undefined. */
export function findCachedReport(state, reportId) {
  const results = [
    ...Object.values(state.offlineCache.entries),
    ...Object.values(state.api.queries).map(query => ({
      data: query.data,
      syncedAt: query.fulfilledTimeStamp,
    })),
  ];
  return results
    .map(({data, syncedAt}) => ({
      data: findNestedReport(data, reportId),
      syncedAt,
    }))
    .filter(({data}) => data)
    .sort((first, second) => second.syncedAt - first.syncedAt)[0];
}
