import {firestore} from '../core/firebase.js';

/** Matches the user's ranking entry of every period. */
export function queryUserEntries(userId) {
  return firestore.collectionGroup('entries').where('userId', '==', userId);
}
