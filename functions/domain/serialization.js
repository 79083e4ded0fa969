/** Copies Firestore data with each Timestamp, of either SDK, as an ISO 8601 string. */
export function serializeTimestamps(value) {
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (typeof value.toDate === 'function') {
    return value.toDate().toISOString();
  }
  if (Array.isArray(value)) {
    return value.map(serializeTimestamps);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [
      key,
      serializeTimestamps(child),
    ]),
  );
}
