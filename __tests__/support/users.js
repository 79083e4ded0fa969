import {randomUUID} from 'node:crypto';
import * as cloudFunctions from '../../functions';
import {auth} from '../../functions/src/core/firebase';
import {setUserAccess} from '../../functions/src/core/userAccess';

const PASSWORD = 'correct-horse-7';

/** Runs a callable in this process with its real guards. A null user is signed out. */
export function callFunction(functionName, user, data = {}) {
  return cloudFunctions[functionName].run({
    auth: user ? {uid: user.id, token: {email: user.email}} : undefined,
    data,
  });
}

/** Creates an Auth account that has no profile. */
export async function createAuthUser() {
  const email = `${randomUUID()}@example.org`;
  const {uid} = await auth.createUser({email, password: PASSWORD});
  const user = {id: uid, email, password: PASSWORD};
  return {
    ...user,
    call: (functionName, data) => callFunction(functionName, user, data),
  };
}

export async function createUser({
  displayName = 'Maya K.',
  countryCode = 'FR',
  language = 'en',
} = {}) {
  const user = await createAuthUser();
  await user.call('createProfile', {
    displayName,
    countryCode,
    language,
    hasConsented: true,
  });
  return {...user, displayName};
}

export async function createAdmin(profile = {displayName: 'Ada M.'}) {
  const user = await createUser(profile);
  await setUserAccess(user.id, {role: 'admin'});
  return user;
}
