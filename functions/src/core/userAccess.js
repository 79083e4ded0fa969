import {auth, firestore} from './firebase.js';

/** Copies role and orgId from the user document to the custom claims. Idempotent. */
export async function syncClaims(userId) {
  const snapshot = await firestore.doc(`users/${userId}`).get();
  await auth.setCustomUserClaims(userId, {
    role: snapshot.get('role'),
    orgId: snapshot.get('orgId'),
  });
  // The app refreshes its ID token when claimsUpdatedAt changes, so this write comes last.
  await snapshot.ref.update({claimsUpdatedAt: new Date()});
}

/** Updates `role`, `orgId` or both, on the user document and in the custom claims. */
export async function setUserAccess(userId, fields) {
  await firestore.doc(`users/${userId}`).update(fields);
  await syncClaims(userId);
}
