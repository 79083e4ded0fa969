import {firestore} from '../core/firebase.js';
import {DEFAULT_CATEGORIES} from './defaultCategories.js';

/** Creates each missing default category, keeps admins' edits, and returns the created ids. */
export async function seedCategories() {
  const collection = firestore.collection('categories');
  const snapshot = await collection.get();
  const existingIds = new Set(snapshot.docs.map(document => document.id));
  const missingCategories = DEFAULT_CATEGORIES.filter(
    category => !existingIds.has(category.key),
  );

  const batch = firestore.batch();
  for (const category of missingCategories) {
    batch.create(collection.doc(category.key), {
      ...category,
      isArchived: false,
    });
  }
  await batch.commit();
  return missingCategories.map(category => category.key);
}
