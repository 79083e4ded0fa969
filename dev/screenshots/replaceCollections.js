import {firestore} from '../../functions/src/core/firebase';

/** Returns the documents that were there, in the same shape. */
async function swapDocuments(documentsByCollection) {
  const batch = firestore.batch();
  const previous = {};
  for (const [path, documents] of Object.entries(documentsByCollection)) {
    const collection = firestore.collection(path);
    const {docs} = await collection.get();
    previous[path] = Object.fromEntries(docs.map(doc => [doc.id, doc.data()]));
    docs.forEach(doc => batch.delete(doc.ref));
    Object.entries(documents).forEach(([id, data]) =>
      batch.set(collection.doc(id), data),
    );
  }
  await batch.commit();
  return previous;
}

/** For a scenario's `prepare`: gives each collection exactly these `{id: data}` for one picture. */
export async function replaceCollections(documentsByCollection) {
  const previous = await swapDocuments(documentsByCollection);
  return {cleanUp: () => swapDocuments(previous)};
}
