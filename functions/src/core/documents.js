import {serializeTimestamps} from '@tidypin/domain';

/** Returns `{id, ...fields}` with each Timestamp as an ISO 8601 string. */
export function serializeDocument(snapshot) {
  return {id: snapshot.id, ...serializeTimestamps(snapshot.data())};
}
