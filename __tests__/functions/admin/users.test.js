import {auth, firestore} from '../../../functions/src/core/firebase';
import {readAuditActions, readAuditLog} from '../../support/admin';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {createOrganisationMember} from '../../support/organisations';
import {createReport} from '../../support/reports';
import {createAdmin, createUser} from '../../support/users';

let admin;
let user;

beforeEach(async () => {
  await resetEmulators();
  [admin, user] = await Promise.all([
    createAdmin(),
    createUser({displayName: 'Tomás R.'}),
  ]);
});

const suspendUser = ({id}) =>
  admin.call('suspendUser', {userId: id, reason: 'spam'});
const setAdminRole = ({id}, isAdmin, caller = admin) =>
  caller.call('setAdminRole', {userId: id, isAdmin});

async function searchNames(input) {
  const {items} = await admin.call('searchUsers', input);
  return items.map(item => item.displayName);
}

describe('search', () => {
  test('matches the start of a name in any case and without accents', async () => {
    expect(await searchNames({searchText: ' TOMAS'})).toEqual(['Tomás R.']);
  });

  test('matches a whole e-mail address in any case', async () => {
    expect(await searchNames({searchText: user.email.toUpperCase()})).toEqual([
      'Tomás R.',
    ]);
  });

  test.each(['nobody@example.org', 'nobody@', '@@'])(
    'finds nobody for "%s"',
    async searchText => {
      expect(await searchNames({searchText})).toEqual([]);
    },
  );

  test('filters admins and suspended users', async () => {
    await suspendUser(user);

    expect(await searchNames({filter: 'admins'})).toEqual(['Ada M.']);
    expect(await searchNames({filter: 'suspended'})).toEqual(['Tomás R.']);
  });

  test('pages through users who share one name', async () => {
    const batch = firestore.batch();
    for (let index = 0; index < 25; index++) {
      batch.create(firestore.doc(`users/li-${index}`), {
        displayName: 'Li',
        searchName: 'li',
      });
    }
    await batch.commit();

    const firstPage = await admin.call('searchUsers', {searchText: 'li'});
    const lastPage = await admin.call('searchUsers', {
      searchText: 'li',
      cursor: firstPage.nextCursor,
    });

    expect(
      new Set([...firstPage.items, ...lastPage.items].map(({id}) => id)).size,
    ).toBe(25);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('details hold the e-mail address but no push token', async () => {
    const details = await admin.call('getUserDetails', {userId: user.id});

    expect(details).toMatchObject({email: user.email, role: 'citizen'});
    expect(details).not.toHaveProperty('pushToken');
  });
});

describe('suspension', () => {
  test('ends writes and removes the ranking rows', async () => {
    await createReport(user);

    await suspendUser(user);

    await expect(createReport(user)).rejects.toMatchObject({
      details: {reason: 'account-suspended'},
    });
    expect(await readCollection('rankings/allTime/entries')).toEqual([]);
  });

  test('tells the user the reason and not the admin', async () => {
    await suspendUser(user);

    expect(
      await readCollection(`users/${user.id}/notifications`),
    ).toMatchObject([
      {
        type: 'moderation',
        action: 'userSuspended',
        reason: 'spam',
        actorId: null,
      },
    ]);
  });

  test("deletes the user's invitation codes", async () => {
    const member = await createOrganisationMember();
    await member.call('createInvitation');

    await suspendUser(member);

    expect(await readCollection('invitations')).toEqual([]);
  });

  test('is logged once on a replay', async () => {
    await suspendUser(user);
    await suspendUser(user);

    expect(await readAuditLog()).toMatchObject([
      {
        action: 'userSuspended',
        targetId: null,
        targetUserId: user.id,
        details: {reason: 'spam'},
      },
    ]);
  });

  test('reinstatement restores the ranking rows', async () => {
    await createReport(user);
    await suspendUser(user);

    await admin.call('reinstateUser', {userId: user.id});

    expect(await readCollection('rankings/allTime/entries')).toMatchObject([
      {userId: user.id, locatorPoints: 1},
    ]);
    expect(await readAuditActions()).toEqual([
      'userSuspended',
      'userReinstated',
    ]);
  });

  test('is refused for the last admin', async () => {
    await expect(suspendUser(admin)).rejects.toMatchObject({
      details: {reason: 'last-admin'},
    });
  });
});

describe('admin role', () => {
  test('is granted on the user document and in the claims', async () => {
    await setAdminRole(user, true);

    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      role: 'admin',
    });
    expect((await auth.getUser(user.id)).customClaims.role).toBe('admin');
  });

  test('is revoked to authority for a member of an organisation', async () => {
    const member = await createOrganisationMember();
    await setAdminRole(member, true);

    await setAdminRole(member, false);

    expect((await auth.getUser(member.id)).customClaims).toEqual({
      role: 'authority',
      orgId: member.orgId,
    });
    expect(await readAuditActions()).toEqual(['adminGranted', 'adminRevoked']);
  });

  test('is not granted to a suspended user', async () => {
    await suspendUser(user);

    await expect(setAdminRole(user, true)).rejects.toMatchObject({
      details: {reason: 'user-suspended'},
    });
  });

  test('is not revoked from the last admin who is not suspended', async () => {
    await setAdminRole(user, true);
    await suspendUser(user);

    await expect(setAdminRole(admin, false)).rejects.toMatchObject({
      details: {reason: 'last-admin'},
    });
  });

  test('stays with one of two admins who demote each other concurrently', async () => {
    await setAdminRole(user, true);

    await Promise.allSettled([
      setAdminRole(user, false, admin),
      setAdminRole(admin, false, user),
    ]);

    const users = await readCollection('users');
    expect(users.filter(({role}) => role === 'admin')).toHaveLength(1);
  });
});
