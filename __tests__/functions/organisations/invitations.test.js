import {
  DAY_MS,
  MAX_MEMBER_COUNT,
  MAX_OPEN_INVITATION_COUNT,
} from '@tidypin/domain';
import {auth, firestore} from '../../../functions/src/core/firebase';
import {handleCreateInvitation} from '../../../functions/src/organisations/createInvitation';
import {readCollection, resetEmulators} from '../../support/emulators';
import {
  createOrganisationMember,
  inviteColleague,
  setOrganisationStatus,
} from '../../support/organisations';
import {createUser} from '../../support/users';

let inviter;
let invitee;

beforeEach(async () => {
  await resetEmulators();
  [inviter, invitee] = await Promise.all([
    createOrganisationMember(),
    createUser(),
  ]);
});

async function createCode(ageMs = 0) {
  const {code} = await handleCreateInvitation({
    caller: inviter,
    now: new Date(Date.now() - ageMs),
  });
  return code;
}

function expectRefusal(user, code, reason = 'invitation-invalid') {
  return expect(user.call('redeemInvitation', {code})).rejects.toMatchObject({
    details: {reason},
  });
}

test('gives the invitee the role and orgId claims', async () => {
  await invitee.call('redeemInvitation', {code: await createCode()});

  const {customClaims} = await auth.getUser(invitee.id);
  expect(customClaims).toEqual({role: 'authority', orgId: inviter.orgId});
});

test('accepts a code in lower case with a hyphen and spaces', async () => {
  const code = (await createCode()).toLowerCase();

  const result = await invitee.call('redeemInvitation', {
    code: ` ${code.slice(0, 5)}-${code.slice(5)} `,
  });

  expect(result).toEqual({orgId: inviter.orgId});
});

test('succeeds on a replay by the same user', async () => {
  const code = await createCode();
  await invitee.call('redeemInvitation', {code});

  expect(await invitee.call('redeemInvitation', {code})).toEqual({
    orgId: inviter.orgId,
  });
});

test('refuses a code that another user has used', async () => {
  const code = await createCode();
  await invitee.call('redeemInvitation', {code});

  await expectRefusal(await createUser(), code);
});

test('accepts a code on its seventh day', async () => {
  const code = await createCode(6.99 * DAY_MS);

  expect(await invitee.call('redeemInvitation', {code})).toEqual({
    orgId: inviter.orgId,
  });
});

test('refuses a code after 7 days', async () => {
  await expectRefusal(invitee, await createCode(7 * DAY_MS));
});

test('refuses a cancelled code', async () => {
  const code = await createCode();

  await inviter.call('cancelInvitation', {code});

  await expectRefusal(invitee, code);
});

test('lets only its creator cancel a code', async () => {
  await invitee.call('cancelInvitation', {code: await createCode()});

  expect(await readCollection('invitations')).toHaveLength(1);
});

test('refuses the code of a revoked organisation', async () => {
  const code = await createCode();

  await setOrganisationStatus(inviter.orgId, 'revoked');

  await expectRefusal(invitee, code);
});

test('refuses a member of another organisation', async () => {
  await expectRefusal(
    await createOrganisationMember(),
    await createCode(),
    'already-member',
  );
});

test('refuses a code that is a path', async () => {
  await expectRefusal(invitee, 'a/b/c', 'invalid-argument');
});

test('does not let a removed member return with their own code', async () => {
  const colleague = await inviteColleague(inviter);
  const {code} = await colleague.call('createInvitation');

  await inviter.call('removeMember', {userId: colleague.id});

  await expectRefusal(colleague, code);
});

test("lists only the caller's own open codes", async () => {
  const colleague = await inviteColleague(inviter);
  await colleague.call('createInvitation');
  const code = await createCode();
  await createCode(8 * DAY_MS);

  const {invitations} = await inviter.call('getMembers');

  expect(invitations).toEqual([{code, expiresAt: expect.any(String)}]);
});

test('refuses a code above the limit of open ones', async () => {
  for (let index = 0; index < MAX_OPEN_INVITATION_COUNT; index += 1) {
    await createCode();
  }

  await expect(inviter.call('createInvitation')).rejects.toMatchObject({
    details: {reason: 'invitation-limit-reached'},
  });
});

test('refuses a member above the limit', async () => {
  const batch = firestore.batch();
  for (let index = 1; index < MAX_MEMBER_COUNT; index += 1) {
    batch.set(firestore.doc(`users/member${index}`), {
      orgId: inviter.orgId,
      orgJoinedAt: new Date(),
    });
  }
  await batch.commit();

  await expectRefusal(invitee, await createCode(), 'member-limit-reached');
});
