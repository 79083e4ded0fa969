import {auth} from '../../../functions/src/core/firebase';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {
  APPLICATION,
  createOrganisationMember,
} from '../../support/organisations';
import {createAdmin, createUser} from '../../support/users';

beforeEach(resetEmulators);

test('stores a pending, unverified organisation', async () => {
  const user = await createUser();

  const {orgId} = await user.call('applyForOrganisation', APPLICATION);

  expect(await readDocument(`organisations/${orgId}`)).toMatchObject({
    ...APPLICATION,
    status: 'pending',
    verified: false,
    applicantId: user.id,
  });
});

test('gives the applicant the role and orgId claims', async () => {
  const user = await createUser();

  const {orgId} = await user.call('applyForOrganisation', APPLICATION);

  const {customClaims} = await auth.getUser(user.id);
  expect(customClaims).toEqual({role: 'authority', orgId});
});

test('keeps the role of an admin who applies', async () => {
  const admin = await createAdmin();

  const {orgId} = await admin.call('applyForOrganisation', APPLICATION);

  const {customClaims} = await auth.getUser(admin.id);
  expect(customClaims).toEqual({role: 'admin', orgId});
});

test('stores one organisation on a replay', async () => {
  const user = await createUser();
  await user.call('applyForOrganisation', APPLICATION);

  await user.call('applyForOrganisation', APPLICATION);

  expect(await readCollection('organisations')).toHaveLength(1);
});

test('returns a corrected rejection to the queue', async () => {
  const member = await createOrganisationMember({
    status: 'rejected',
    statusReason: 'Use the legal name',
  });

  await member.call('applyForOrganisation', {
    ...APPLICATION,
    name: 'Riverside Borough Council',
  });

  expect(await readCollection('organisations')).toMatchObject([
    {name: 'Riverside Borough Council', status: 'pending', statusReason: null},
  ]);
});

test.each(['pending', 'verified', 'revoked'])(
  'refuses to change a %s organisation',
  async status => {
    const member = await createOrganisationMember({status});

    const request = member.call('applyForOrganisation', {
      ...APPLICATION,
      territoryBBox: [-10, 35, 30, 60],
    });

    await expect(request).rejects.toMatchObject({
      details: {reason: 'already-member'},
    });
  },
);

test.each([
  ['name', ' a '],
  ['type', 'charity'],
  ['contact', ''],
  ['territoryBBox', [2, 49, 3, 48]],
  ['territoryBBox', [2, 48, 2, 49]],
  ['territoryBBox', [2, 48, 181, 49]],
  ['territoryBBox', [2, 48, 3]],
  ['verified', true],
])('refuses %s = %j', async (field, value) => {
  const user = await createUser();

  const request = user.call('applyForOrganisation', {
    ...APPLICATION,
    [field]: value,
  });

  await expect(request).rejects.toMatchObject({
    code: 'invalid-argument',
    details: {field},
  });
});
