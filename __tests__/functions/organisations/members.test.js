import {auth, firestore} from '../../../functions/src/core/firebase';
import {detachMember} from '../../../functions/src/organisations/detachMember';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {
  APPLICATION,
  createIncident,
  createOrganisationMember,
  inviteColleague,
} from '../../support/organisations';
import {createAdmin} from '../../support/users';

const DATE_RANGE = {startDate: '2026-01-01', endDate: '2026-12-31'};

const VERIFIED_ONLY_INPUTS = {
  createInvitation: {},
  getWorkList: {},
  getTerritoryStats: DATE_RANGE,
  exportTerritoryReports: {...DATE_RANGE, format: 'csv'},
};

let applicant;

beforeEach(async () => {
  await resetEmulators();
  applicant = await createOrganisationMember();
});

const readOrganisation = () => readDocument(`organisations/${applicant.orgId}`);

async function expectEveryCallRefused(user, reason) {
  for (const [functionName, input] of Object.entries(VERIFIED_ONLY_INPUTS)) {
    await expect(user.call(functionName, input)).rejects.toMatchObject({
      details: {reason},
    });
  }
}

test.each(['pending', 'rejected', 'revoked'])(
  'refuses a member of a %s organisation',
  async status => {
    await expectEveryCallRefused(
      await createOrganisationMember({status}),
      'organisation-unverified',
    );
  },
);

test('refuses a removed member', async () => {
  const colleague = await inviteColleague(applicant);

  await applicant.call('removeMember', {userId: colleague.id});

  await expectEveryCallRefused(colleague, 'member-required');
});

test('lists its own members, the longest-standing first', async () => {
  await createOrganisationMember({displayName: 'Hugo L.'});
  await inviteColleague(applicant, 'Amina S.');

  const {members} = await applicant.call('getMembers');

  expect(members.map(member => member.displayName)).toEqual([
    'Camille D.',
    'Amina S.',
  ]);
});

test('lets only the applicant remove a member', async () => {
  const colleague = await inviteColleague(applicant);

  await expect(
    colleague.call('removeMember', {userId: applicant.id}),
  ).rejects.toMatchObject({
    details: {reason: 'applicant-required'},
  });
});

test("does not remove another organisation's member", async () => {
  const otherOrganisationMember = await createOrganisationMember();

  await applicant.call('removeMember', {userId: otherOrganisationMember.id});

  expect(
    await readDocument(`users/${otherOrganisationMember.id}`),
  ).toMatchObject({
    orgId: otherOrganisationMember.orgId,
  });
});

test('resets the claims of a member who leaves', async () => {
  await applicant.call('leaveOrganisation');

  const {customClaims} = await auth.getUser(applicant.id);
  expect(customClaims).toEqual({role: 'citizen', orgId: null});
});

test('keeps the role of an admin who leaves', async () => {
  const admin = await createAdmin();
  await admin.call('applyForOrganisation', APPLICATION);

  await admin.call('leaveOrganisation');

  const {customClaims} = await auth.getUser(admin.id);
  expect(customClaims).toEqual({role: 'admin', orgId: null});
});

test('passes the organisation to the longest-standing member', async () => {
  const successor = await inviteColleague(applicant);
  await inviteColleague(applicant);

  await applicant.call('leaveOrganisation');

  expect(await readOrganisation()).toMatchObject({
    applicantId: successor.id,
    verified: true,
  });
});

test('detaches an applicant whose user document is already deleted', async () => {
  const successor = await inviteColleague(applicant);
  await firestore.doc(`users/${applicant.id}`).delete();

  await detachMember({userId: applicant.id, now: new Date()});

  expect(await readOrganisation()).toMatchObject({
    applicantId: successor.id,
    contact: null,
  });
});

test('revokes an organisation whose last member leaves', async () => {
  await applicant.call('leaveOrganisation');

  expect(await readOrganisation()).toMatchObject({
    status: 'revoked',
    verified: false,
    applicantId: null,
    contact: null,
  });
});

test('closes open incidents when the last member leaves', async () => {
  await createIncident(applicant);

  await applicant.call('leaveOrganisation');

  expect(await readCollection('incidents')).toMatchObject([{status: 'closed'}]);
});

test('deletes a withdrawn application', async () => {
  const member = await createOrganisationMember({status: 'pending'});

  await member.call('leaveOrganisation');

  expect(await readDocument(`organisations/${member.orgId}`)).toBeUndefined();
});

test('clears the revocation reason when the last member leaves', async () => {
  const member = await createOrganisationMember({
    status: 'revoked',
    statusReason: 'Camille D. no longer works there',
  });

  await member.call('leaveOrganisation');

  expect(await readDocument(`organisations/${member.orgId}`)).toMatchObject({
    statusReason: null,
  });
});
