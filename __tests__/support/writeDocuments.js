import {firestore} from '../../functions/src/core/firebase';

const BATCH_SIZE = 500;

/** Stores each `[documentPath, data]` pair. */
export async function writeDocuments(entries) {
  for (let index = 0; index < entries.length; index += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const [path, data] of entries.slice(index, index + BATCH_SIZE)) {
      batch.set(firestore.doc(path), data);
    }
    await batch.commit();
  }
}
