/** An error raised on the phone, with a stable `reason` that the app translates. */
export class AppError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.details = {...details, reason};
  }
}

const REASONS_BY_FIREBASE_CODE = {
  // Production reports invalid-credential for the three codes that follow it.
  'auth/invalid-credential': 'wrong-credentials',
  'auth/invalid-login-credentials': 'wrong-credentials',
  'auth/user-not-found': 'wrong-credentials',
  'auth/wrong-password': 'wrong-credentials',
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-email': 'invalid-email',
  'auth/weak-password': 'weak-password',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'too-many-requests',
  'auth/user-disabled': 'account-suspended',
  'auth/user-token-expired': 'unauthenticated',
  'auth/requires-recent-login': 'unauthenticated',
  'auth/network-request-failed': 'unavailable',
  // A callable reports a network failure as internal.
  internal: 'unavailable',
  unavailable: 'unavailable',
  aborted: 'unavailable',
  cancelled: 'unavailable',
  'deadline-exceeded': 'timeout',
  'resource-exhausted': 'too-many-requests',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'invalid-argument': 'invalid-argument',
  'not-found': 'not-found',
};

const TRANSIENT_REASONS = [
  'offline',
  'timeout',
  'unavailable',
  'too-many-requests',
  // A callable is sent without a token when the token refresh fails.
  'unauthenticated',
  'daily-limit-reached',
  'upload-limit-reached',
  'photo-expired',
  'unknown',
];

/**
 * Reduces any thrown value to the serialisable `{reason, isTransient, message, details}`.
 * Classifying its own result returns an equal result.
 */
export function classifyError(error) {
  const code = String(error?.code).replace('functions/', '');
  const reason =
    error?.details?.reason ?? REASONS_BY_FIREBASE_CODE[code] ?? 'unknown';
  return {
    reason,
    isTransient: TRANSIENT_REASONS.includes(reason),
    message: error?.message ?? String(error),
    details: error?.details?.reason ? error.details : {reason},
  };
}
