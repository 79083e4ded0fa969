import {firestore} from '../core/firebase.js';

export async function readActiveCategories() {
  const {docs} = await firestore
    .collection('categories')
    .where('isArchived', '==', false)
    .get();
  return docs.map(document => ({id: document.id, ...document.data()}));
}
