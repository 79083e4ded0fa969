// An ID token outlives a deletion, suspension or demotion, so these read the user document.
import {firestore} from './firebase.js';
import {createRefusal} from './refusal.js';

export function requireSignIn(authData) {
  if (!authData) {
    throw createRefusal('unauthenticated', 'The request has no valid ID token');
  }
  return {id: authData.uid};
}

/** Returns `{id, ...userDocument}`. Admits suspended users. */
export async function requireProfile(authData) {
  const {id} = requireSignIn(authData);
  const snapshot = await firestore.doc(`users/${id}`).get();
  if (!snapshot.exists) {
    throw createRefusal('profile-missing', `users/${id} does not exist`);
  }
  return {id, ...snapshot.data()};
}

export async function requireActiveUser(authData) {
  const user = await requireProfile(authData);
  if (user.isSuspended) {
    throw createRefusal('account-suspended', `users/${user.id} is suspended`);
  }
  return user;
}

export async function requireAdmin(authData) {
  const user = await requireActiveUser(authData);
  if (user.role !== 'admin') {
    throw createRefusal(
      'admin-required',
      `role is "${user.role}"; expected "admin"`,
    );
  }
  return user;
}
