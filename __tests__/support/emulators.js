import {PROJECT_ID} from '../../dev/emulators/settings';
import {seedCategories} from '../../functions/src/categories/seedCategories';
import {firestore} from '../../functions/src/core/firebase';
import {waitForStableDay} from './waitForStableDay';

async function sendDelete(url) {
  const response = await fetch(url, {method: 'DELETE'});
  if (!response.ok) {
    throw new Error(
      `DELETE ${url} returned ${response.status}: ${await response.text()}`,
    );
  }
}

// The Firestore emulator fails once for each listener that its client has cancelled.
async function deleteResource(url, retryCount = 5) {
  try {
    await sendDelete(url);
  } catch (error) {
    if (retryCount === 0) {
      throw error;
    }
    await deleteResource(url, retryCount - 1);
  }
}

/** Leaves the emulators with the default categories and nothing else, on a UTC day that outlasts the test. */
export async function resetEmulators() {
  await waitForStableDay();
  const {FIRESTORE_EMULATOR_HOST, FIREBASE_AUTH_EMULATOR_HOST} = process.env;
  const projectPath = `emulator/v1/projects/${PROJECT_ID}`;
  await Promise.all([
    deleteResource(
      `http://${FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    ),
    deleteResource(
      `http://${FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
    ),
  ]);
  await seedCategories();
}

/** Returns the document's data, or undefined if it does not exist. */
export async function readDocument(documentPath) {
  const snapshot = await firestore.doc(documentPath).get();
  return snapshot.data();
}

export async function readCollection(collectionPath) {
  const snapshot = await firestore.collection(collectionPath).get();
  return snapshot.docs.map(document => ({id: document.id, ...document.data()}));
}
