import {DAY_MS} from '@tidypin/domain';
import {handleCreateProfile} from '../../functions/src/accounts/createProfile';
import {auth} from '../../functions/src/core/firebase';
import {setUserAccess} from '../../functions/src/core/userAccess';
import {COMMUNITY_ACCOUNTS, DEMO_ACCOUNTS} from './demoAccounts';

const ACCOUNT_AGE_MS = 370 * DAY_MS;

async function seedAccount(account, createdAt) {
  const {id, email, password, displayName, countryCode} = account;
  // An interrupted seed has already created some accounts.
  const {users} = await auth.getUsers([{uid: id}]);
  if (users.length === 0) {
    await auth.createUser({uid: id, email, password});
  }
  await handleCreateProfile({
    caller: {id},
    input: {displayName, countryCode, language: 'en'},
    now: createdAt,
  });
}

export async function seedAccounts({now}) {
  const createdAt = new Date(now - ACCOUNT_AGE_MS);
  await Promise.all(
    Object.values({...DEMO_ACCOUNTS, ...COMMUNITY_ACCOUNTS}).map(account =>
      seedAccount(account, createdAt),
    ),
  );
  await setUserAccess(DEMO_ACCOUNTS.admin.id, {role: 'admin'});
}
