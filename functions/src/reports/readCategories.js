import {firestore} from '../core/firebase.js';
import {createFieldRefusal} from '../core/refusal.js';

/** Accepts archived categories, because a report can wait in a queue while one is archived. */
export async function readCategories(categoryIds, field = 'categoryIds') {
  const snapshots = await firestore.getAll(
    ...categoryIds.map(categoryId => firestore.doc(`categories/${categoryId}`)),
  );
  return snapshots.map(snapshot => {
    if (!snapshot.exists) {
      throw createFieldRefusal(field, `${snapshot.ref.path} does not exist`);
    }
    return {id: snapshot.id, ...snapshot.data()};
  });
}
