import {firestore} from './firebase.js';
import {createRefusal} from './refusal.js';

/** Returns the snapshot at documentPath, or throws `not-found`. `reader` is a transaction or Firestore. */
export async function readExistingDocument(reader, documentPath) {
  const [snapshot] = await reader.getAll(firestore.doc(documentPath));
  if (!snapshot.exists) {
    throw createRefusal('not-found', `${documentPath} does not exist`);
  }
  return snapshot;
}
