import * as cloudFunctions from '../../../functions';
import {auth, firestore} from '../../../functions/src/core/firebase';
import {readCollection, resetEmulators} from '../../support/emulators';
import {createUser} from '../../support/users';
import {waitUntil} from '../../support/waitUntil';

const CALLABLE_NAMES = Object.keys(cloudFunctions).filter(
  name => cloudFunctions[name].__endpoint.callableTrigger,
);

const INPUTS_ALLOWED_WHILE_SUSPENDED = {
  exportAccountData: {},
  prepareAccountDeletion: {shouldRemoveContent: false},
  getRankings: {rankingType: 'cleaner', period: 'month'},
};

let deletedUser;
let suspendedUser;

beforeAll(async () => {
  await resetEmulators();
  [deletedUser, suspendedUser] = await Promise.all([
    createUser(),
    createUser(),
  ]);
  await firestore.doc(`users/${suspendedUser.id}`).update({isSuspended: true});
  await deletedUser.call('prepareAccountDeletion', {
    shouldRemoveContent: false,
  });
  await auth.deleteUser(deletedUser.id);
  await waitUntil(
    async () => (await readCollection('deletionRequests')).length === 0,
  );
});

test.each(CALLABLE_NAMES)('%s refuses a deleted user', async name => {
  await expect(deletedUser.call(name)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each(CALLABLE_NAMES.filter(name => !INPUTS_ALLOWED_WHILE_SUSPENDED[name]))(
  '%s refuses a suspended user',
  async name => {
    await expect(suspendedUser.call(name)).rejects.toMatchObject({
      details: {reason: 'account-suspended'},
    });
  },
);

test.each(Object.entries(INPUTS_ALLOWED_WHILE_SUSPENDED))(
  '%s serves a suspended user',
  async (name, input) => {
    const [outcome] = await Promise.allSettled([
      suspendedUser.call(name, input),
    ]);

    expect(outcome).toMatchObject({status: 'fulfilled'});
  },
);
