import {auth} from '../../../functions/src/core/firebase';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {callFunction, createAuthUser, createUser} from '../../support/users';

const PROFILE = {
  displayName: 'Tomás R.',
  countryCode: 'PT',
  language: 'pt',
  hasConsented: true,
};

beforeEach(resetEmulators);

test('creates a citizen with no points', async () => {
  const user = await createAuthUser();

  await user.call('createProfile', PROFILE);

  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    displayName: 'Tomás R.',
    role: 'citizen',
    locatorPoints: 0,
    cleanerPoints: 0,
  });
});

test('publishes the display name and nothing else', async () => {
  const user = await createUser({displayName: 'Li Wei'});

  expect(await readDocument(`publicProfiles/${user.id}`)).toEqual({
    displayName: 'Li Wei',
  });
});

test('sets the role claim', async () => {
  const user = await createUser();

  const {customClaims} = await auth.getUser(user.id);

  expect(customClaims).toEqual({role: 'citizen', orgId: null});
});

test('keeps the existing profile on a replay', async () => {
  const user = await createUser({displayName: 'Li Wei'});

  await user.call('createProfile', PROFILE);

  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    displayName: 'Li Wei',
  });
});

test('refuses a deleted Auth user', async () => {
  const user = await createAuthUser();
  await auth.deleteUser(user.id);

  await expect(user.call('createProfile', PROFILE)).rejects.toMatchObject({
    details: {reason: 'account-deleted'},
  });
});

test('refuses a signed-out caller', async () => {
  await expect(
    callFunction('createProfile', null, PROFILE),
  ).rejects.toMatchObject({code: 'unauthenticated'});
});

test.each([
  ['displayName', ' a '],
  ['displayName', 'a'.repeat(31)],
  ['countryCode', 'Portugal'],
  ['language', 'nl'],
  ['hasConsented', false],
  ['role', 'admin'],
])(
  'refuses %s = %j, names the field and writes nothing',
  async (field, value) => {
    const user = await createAuthUser();

    const request = user.call('createProfile', {...PROFILE, [field]: value});

    await expect(request).rejects.toMatchObject({
      code: 'invalid-argument',
      details: {field},
    });
    expect(await readCollection('users')).toEqual([]);
  },
);
