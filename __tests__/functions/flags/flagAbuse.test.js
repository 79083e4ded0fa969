import {getDayId, MAX_FLAGS_PER_DAY} from '@tidypin/domain';
import {firestore} from '../../../functions/src/core/firebase';
import {
  flagTarget,
  getMessageTarget,
  getReportTarget,
} from '../../support/admin';
import {createMessage} from '../../support/chat';
import {readCollection, resetEmulators} from '../../support/emulators';
import {cleanReport, createReport} from '../../support/reports';
import {createAdmin, createUser} from '../../support/users';

let author;
let user;

beforeEach(async () => {
  await resetEmulators();
  [author, user] = await Promise.all([createUser(), createUser()]);
});

const readFlags = () => readCollection('abuseFlags');
const getUserTarget = ({id}) => ({targetType: 'user', targetId: id});

describe('on a report', () => {
  let report;
  let target;

  beforeEach(async () => {
    report = await createReport(author, {isNameHidden: true});
    target = getReportTarget(report);
  });

  test('concerns the author, also one who hides their name', async () => {
    await flagTarget(user, target, 'notLitter');

    expect(await readFlags()).toMatchObject([
      {
        ...target,
        byUserId: user.id,
        targetUserId: author.id,
        reason: 'notLitter',
        status: 'open',
      },
    ]);
  });

  test('concerns the cleaner if the reason is notCleaned', async () => {
    await cleanReport(user, report);

    await flagTarget(author, target, 'notCleaned');

    expect(await readFlags()).toMatchObject([{targetUserId: user.id}]);
  });

  test('refuses notCleaned while the report is uncleaned', async () => {
    await expect(flagTarget(user, target, 'notCleaned')).rejects.toMatchObject({
      details: {field: 'reason'},
    });
  });

  test('refuses a removed report', async () => {
    await author.call('removeReport', {reportId: report.id});

    await expect(flagTarget(user, target)).rejects.toMatchObject({
      details: {reason: 'report-removed'},
    });
  });

  test('keeps one open flag per user', async () => {
    await flagTarget(user, target, 'notLitter');
    await flagTarget(user, target, 'offensive');

    expect(await readFlags()).toMatchObject([{reason: 'notLitter'}]);
  });

  test('reopens after a dismissal', async () => {
    await flagTarget(user, target, 'notLitter');
    await (await createAdmin()).call('dismissFlags', target);

    await flagTarget(user, target, 'offensive');

    expect(await readFlags()).toMatchObject([
      {reason: 'offensive', status: 'open'},
    ]);
  });

  test('counts towards the daily limit', async () => {
    await firestore
      .doc(`users/${user.id}/quotas/flags`)
      .set({dayId: getDayId(Date.now()), count: MAX_FLAGS_PER_DAY - 1});

    await flagTarget(user, target);

    await expect(flagTarget(user, getUserTarget(author))).rejects.toMatchObject(
      {
        details: {reason: 'flag-limit-reached'},
      },
    );
  });
});

describe('on a message', () => {
  let target;

  beforeEach(async () => {
    target = getMessageTarget(
      await createMessage(author, user, {text: 'An insult'}),
    );
  });

  test('copies the stored text', async () => {
    await flagTarget(user, target);

    expect(await readFlags()).toMatchObject([
      {...target, targetUserId: author.id, messageText: 'An insult'},
    ]);
  });

  test('refuses a non-member, even an admin', async () => {
    await expect(flagTarget(await createAdmin(), target)).rejects.toMatchObject(
      {
        details: {reason: 'permission-denied'},
      },
    );
  });

  test('refuses the sender', async () => {
    await expect(flagTarget(author, target)).rejects.toMatchObject({
      details: {field: 'targetId'},
    });
  });
});

describe('on a user', () => {
  test('refuses an unknown user', async () => {
    await expect(
      flagTarget(user, getUserTarget({id: 'missing'})),
    ).rejects.toMatchObject({
      details: {reason: 'not-found'},
    });
  });

  test('refuses a reason that applies only to reports', async () => {
    await expect(
      flagTarget(user, getUserTarget(author), 'notLitter'),
    ).rejects.toMatchObject({
      details: {field: 'reason'},
    });
  });

  test('refuses a suspended caller', async () => {
    await firestore.doc(`users/${user.id}`).update({isSuspended: true});

    await expect(flagTarget(user, getUserTarget(author))).rejects.toMatchObject(
      {
        details: {reason: 'account-suspended'},
      },
    );
  });
});
