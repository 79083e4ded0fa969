// Offline, getDocs resolves empty from the SDK's cache; the FromServer variants reject instead.
import {serializeTimestamps} from '@tidypin/domain';
import {
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
} from 'firebase/firestore';

/** Returns `{id, ...fields}` with ISO 8601 timestamps, or null if the document does not exist. */
export function serializeDocument(snapshot) {
  if (!snapshot.exists()) {
    return null;
  }
  return {
    id: snapshot.id,
    ...serializeTimestamps(snapshot.data({serverTimestamps: 'estimate'})),
  };
}

export async function fetchDocument(reference) {
  return serializeDocument(await getDocFromServer(reference));
}

export async function fetchDocuments(documentsQuery) {
  const snapshot = await getDocsFromServer(documentsQuery);
  return snapshot.docs.map(serializeDocument);
}

export function subscribeToServerSnapshots(
  source,
  serialize,
  {onData, onError},
) {
  return onSnapshot(
    source,
    {includeMetadataChanges: true},
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        onData(serialize(snapshot));
      }
    },
    onError,
  );
}

/** `observer` is `{onData, onError}`. Returns the unsubscribe function. */
export function subscribeToDocument(reference, observer) {
  return subscribeToServerSnapshots(reference, serializeDocument, observer);
}

export function subscribeToDocuments(documentsQuery, observer) {
  return subscribeToServerSnapshots(
    documentsQuery,
    snapshot => snapshot.docs.map(serializeDocument),
    observer,
  );
}
