function findNestedObject(value, isMatch) {
  if (value === null || typeof value !== 'object') {
    return undefined;
  }
  if (isMatch(value)) {
    return value;
  }
  for (const child of Object.values(value)) {
    const match = findNestedObject(child, isMatch);
    if (match) {
      return match;
    }
  }
  return undefined;
}

/**
 * Returns `{data, syncedAt}` for the newest copy of a document in any query result, or undefined.
 * fieldName is a field that only the documents of its collection have.
 */
export function findCachedDocument(state, id, fieldName) {
  const isMatch = value => value.id === id && fieldName in value;
  const results = [
    ...Object.values(state.offlineCache.entries),
    ...Object.values(state.api.queries).map(query => ({
      data: query.data,
      syncedAt: query.fulfilledTimeStamp,
    })),
  ];
  return results
    .map(({data, syncedAt}) => ({
      data: findNestedObject(data, isMatch),
      syncedAt,
    }))
    .filter(({data}) => data)
    .sort((first, second) => second.syncedAt - first.syncedAt)[0];
}
