import {sendNotification} from '../../../functions/src/notifications/sendNotification';
import {
  flagTarget,
  getReportTarget,
  readAuditActions,
} from '../../support/admin';
import {readCollection, resetEmulators} from '../../support/emulators';
import {createReport} from '../../support/reports';
import {createAdmin, createUser} from '../../support/users';

jest.mock('../../../functions/src/notifications/sendNotification', () => {
  const original = jest.requireActual(
    '../../../functions/src/notifications/sendNotification',
  );
  return {sendNotification: jest.fn(original.sendNotification)};
});

let admin;
let author;

beforeEach(async () => {
  await resetEmulators();
  [admin, author] = await Promise.all([createAdmin(), createUser()]);
});

/** Fails the call between its commit and its notice, then repeats it. */
async function interruptAndRetry(functionName, input) {
  sendNotification.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(admin.call(functionName, input)).rejects.toThrow(
    'Connection lost',
  );
  await admin.call(functionName, input);
}

const readNotices = () => readCollection(`users/${author.id}/notifications`);
const REMOVAL = {actions: ['removeContent'], reason: 'notLitter'};

test('a retried removal tells the author of an unflagged report', async () => {
  const target = getReportTarget(await createReport(author));

  await interruptAndRetry('moderateTarget', {...target, ...REMOVAL});

  expect(await readNotices()).toMatchObject([
    {action: 'reportRemoved', reason: 'notLitter'},
  ]);
});

test('a retried removal logs its flags as resolved, not dismissed', async () => {
  const target = getReportTarget(await createReport(author));
  await flagTarget(admin, target);

  await interruptAndRetry('moderateTarget', {...target, ...REMOVAL});

  expect(await readAuditActions()).toEqual(['reportRemoved', 'flagsResolved']);
});

test('a retried suspension tells the user', async () => {
  await interruptAndRetry('suspendUser', {userId: author.id, reason: 'spam'});

  expect(await readNotices()).toMatchObject([
    {action: 'userSuspended', reason: 'spam'},
  ]);
});

test('reinstating a user who was never suspended tells them nothing', async () => {
  await admin.call('reinstateUser', {userId: author.id});

  expect(await readNotices()).toEqual([]);
});
