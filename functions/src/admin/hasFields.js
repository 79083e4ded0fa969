import {isDeepStrictEqual} from 'node:util';
import {Timestamp} from 'firebase-admin/firestore';

/** Returns whether `snapshot` holds every value of `fields`; a Date equals its Timestamp. */
export function hasFields(snapshot, fields) {
  return Object.entries(fields).every(([field, value]) =>
    isDeepStrictEqual(
      snapshot.get(field),
      value instanceof Date ? Timestamp.fromDate(value) : value,
    ),
  );
}
