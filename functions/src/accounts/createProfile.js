import {
  DEFAULT_SETTINGS,
  LANGUAGES,
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  normalizeSearchText,
} from '@tidypin/domain';
import {z} from 'zod';
import {requireActiveUser, requireSignIn} from '../core/authorization.js';
import {defineCallable} from '../core/defineCallable.js';
import {auth, firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';
import {runTransaction} from '../core/runTransaction.js';
import {syncClaims} from '../core/userAccess.js';

const schema = z.strictObject({
  displayName: z
    .string()
    .trim()
    .min(MIN_DISPLAY_NAME_LENGTH)
    .max(MAX_DISPLAY_NAME_LENGTH),
  countryCode: z.string().regex(/^[A-Z]{2}$/),
  language: z.enum(LANGUAGES),
  hasConsented: z.literal(true),
});

async function requireAuthAccount(authData) {
  const caller = requireSignIn(authData);
  const {users} = await auth.getUsers([{uid: caller.id}]);
  if (users.length === 0) {
    throw createRefusal(
      'account-deleted',
      `Auth user ${caller.id} does not exist`,
    );
  }
  const profile = await firestore.doc(`users/${caller.id}`).get();
  return profile.exists ? requireActiveUser(authData) : caller;
}

export async function handleCreateProfile({caller, input, now}) {
  const {displayName, countryCode, language} = input;
  const userReference = firestore.doc(`users/${caller.id}`);

  await runTransaction(async transaction => {
    const snapshot = await transaction.get(userReference);
    if (snapshot.exists) {
      return;
    }
    transaction.create(userReference, {
      displayName,
      searchName: normalizeSearchText(displayName),
      countryCode,
      language,
      role: 'citizen',
      orgId: null,
      isSuspended: false,
      pushToken: null,
      settings: DEFAULT_SETTINGS,
      locatorPoints: 0,
      cleanerPoints: 0,
      registeredCount: 0,
      cleanedCount: 0,
      uncleanedCount: 0,
      consentAt: now,
      createdAt: now,
    });
    transaction.set(firestore.doc(`publicProfiles/${caller.id}`), {
      displayName,
    });
  });
  await syncClaims(caller.id);
}

export const createProfile = defineCallable({
  schema,
  authorize: requireAuthAccount,
  handler: handleCreateProfile,
});
