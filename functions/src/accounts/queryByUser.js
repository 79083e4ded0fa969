import {firestore} from '../core/firebase.js';

export function queryByUser(collectionId, field, userId) {
  return firestore.collection(collectionId).where(field, '==', userId);
}
