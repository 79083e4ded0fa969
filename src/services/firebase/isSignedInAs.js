/** Tells whether a request that starts now carries the ID token of userId. False until Auth has initialised. */
export function isSignedInAs({auth}, userId) {
  return auth.currentUser?.uid === userId;
}
