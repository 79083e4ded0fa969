import {FieldValue} from 'firebase-admin/firestore';
import {firestore} from '../core/firebase.js';
import {hasNonZeroCount, isRankingEntry} from './counts.js';

export function createIncrements(counts) {
  return Object.fromEntries(
    Object.entries(counts).map(([key, value]) => [
      key,
      typeof value === 'number'
        ? FieldValue.increment(value)
        : createIncrements(value),
    ]),
  );
}

function getIdentityFields(reference, usersById) {
  if (!isRankingEntry(reference)) {
    return {};
  }
  const {displayName} = usersById.get(reference.id);
  return {userId: reference.id, displayName};
}

/** Adds countsByPath to the counter documents without reading them, so writers do not contend. */
export function incrementCounters(writer, countsByPath, usersById) {
  for (const [documentPath, counts] of Object.entries(countsByPath)) {
    if (hasNonZeroCount(counts)) {
      const reference = firestore.doc(documentPath);
      writer.set(
        reference,
        {
          ...createIncrements(counts),
          ...getIdentityFields(reference, usersById),
        },
        {merge: true},
      );
    }
  }
}
