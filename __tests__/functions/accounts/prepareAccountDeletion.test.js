import {readCollection, resetEmulators} from '../../support/emulators';
import {createAdmin, createUser} from '../../support/users';

const INPUT = {shouldRemoveContent: true};

beforeEach(resetEmulators);

test('refuses the last admin', async () => {
  const admin = await createAdmin();

  await expect(
    admin.call('prepareAccountDeletion', INPUT),
  ).rejects.toMatchObject({
    details: {reason: 'last-admin'},
  });
});

test('records the choice of an admin who is not the last', async () => {
  const [admin] = await Promise.all([createAdmin(), createAdmin()]);

  await admin.call('prepareAccountDeletion', INPUT);

  expect(await readCollection('deletionRequests')).toEqual([
    {id: admin.id, ...INPUT},
  ]);
});

test('keeps one of two admins who request deletion at the same time', async () => {
  const admins = await Promise.all([createAdmin(), createAdmin()]);

  const results = await Promise.allSettled(
    admins.map(admin => admin.call('prepareAccountDeletion', INPUT)),
  );

  expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
    {reason: {details: {reason: 'last-admin'}}},
  ]);
  const roles = (await readCollection('users')).map(user => user.role);
  expect(roles.sort()).toEqual(['admin', 'citizen']);
});

test('names a missing shouldRemoveContent and writes nothing', async () => {
  const user = await createUser();

  await expect(user.call('prepareAccountDeletion')).rejects.toMatchObject({
    code: 'invalid-argument',
    details: {field: 'shouldRemoveContent'},
  });
  expect(await readCollection('deletionRequests')).toEqual([]);
});
