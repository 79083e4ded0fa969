import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

/** Calls the listener with `{userId, email}`, or with null when nobody is signed in. */
export function subscribeToAccount({auth}, listener) {
  return onAuthStateChanged(auth, user =>
    listener(user && {userId: user.uid, email: user.email}),
  );
}

export async function signInWithPassword({auth}, {email, password}) {
  await signInWithEmailAndPassword(auth, email.trim(), password);
}

export async function createAccount({auth}, {email, password}) {
  await createUserWithEmailAndPassword(auth, email.trim(), password);
}

export async function sendPasswordReset({auth}, {email, language}) {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email.trim());
  } catch (error) {
    // The result must not reveal whether the address has an account.
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

export function signOutAccount({auth}) {
  return signOut(auth);
}

/** Fetches a new ID token if the claims of the current one differ from `role` or `orgId`. */
export async function refreshStaleClaims({auth}, {role, orgId}) {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) {
    return;
  }
  const {claims} = await user.getIdTokenResult();
  if (claims.role !== role || claims.orgId !== orgId) {
    await user.getIdToken(true);
  }
}
