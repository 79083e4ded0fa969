import {
  flagTarget,
  getMessageTarget,
  getReportTarget,
  readAuditActions,
  readAuditLog,
} from '../../support/admin';
import {createMessage} from '../../support/chat';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {cleanReport, createReport} from '../../support/reports';
import {createAdmin, createUser} from '../../support/users';

let admin;
let author;
let neighbour;
let target;

beforeEach(async () => {
  await resetEmulators();
  [admin, author, neighbour] = await Promise.all([
    createAdmin(),
    createUser(),
    createUser(),
  ]);
});

function moderateTarget(actions, reason = 'offensive') {
  return admin.call('moderateTarget', {...target, actions, reason});
}

const readUser = ({id}) => readDocument(`users/${id}`);
const readNotice = ({id}) =>
  readDocument(`users/${id}/notifications/moderation_${target.targetId}`);

describe('a report', () => {
  let report;

  beforeEach(async () => {
    report = await createReport(author, {
      comment: 'An insult',
      isNameHidden: true,
    });
    target = getReportTarget(report);
  });

  const readReport = () => readDocument(`reports/${report.id}`);

  test('is removed without a flag, with its points', async () => {
    await moderateTarget(['removeContent']);

    expect(await readReport()).toMatchObject({status: 'removed'});
    expect(await readUser(author)).toMatchObject({locatorPoints: 0});
  });

  test('has its hidden author told the reason', async () => {
    await moderateTarget(['removeContent'], 'notLitter');

    expect(await readNotice(author)).toMatchObject({
      action: 'reportRemoved',
      reason: 'notLitter',
    });
  });

  test('is logged once per action on a replay', async () => {
    await moderateTarget(['removeContent', 'suspendAuthor']);
    const result = await moderateTarget(['removeContent', 'suspendAuthor']);

    expect(result).toEqual({appliedActions: []});
    expect((await readAuditActions()).sort()).toEqual([
      'reportRemoved',
      'userSuspended',
    ]);
  });

  test('loses its photos and comment but keeps its status once cleaned', async () => {
    await cleanReport(neighbour, report);

    await moderateTarget(['removeContent']);

    expect(await readReport()).toMatchObject({
      status: 'cleaned',
      photoUrls: [],
      cleanPhotoUrl: null,
      comment: null,
    });
    expect(await readNotice(neighbour)).toMatchObject({
      action: 'reportStripped',
    });
    expect(await readAuditActions()).toEqual(['reportStripped']);
  });

  test('has its hidden cleaner suspended and not its author', async () => {
    await cleanReport(neighbour, report, {isNameHidden: true});

    await moderateTarget(['suspendCleaner'], 'notCleaned');

    expect(await readUser(neighbour)).toMatchObject({
      isSuspended: true,
      suspensionReason: 'notCleaned',
    });
    expect(await readUser(author)).toMatchObject({isSuspended: false});
  });

  test('has its author suspended after they deleted it', async () => {
    await flagTarget(neighbour, target);
    await author.call('removeReport', {reportId: report.id});

    await moderateTarget(['suspendAuthor']);

    expect(await readUser(author)).toMatchObject({isSuspended: true});
  });

  test('has every flag resolved by one action', async () => {
    await flagTarget(neighbour, target);
    await flagTarget(admin, target, 'notLitter');

    await moderateTarget(['removeContent']);

    expect(await readCollection('abuseFlags')).toMatchObject([
      {status: 'resolved'},
      {status: 'resolved'},
    ]);
  });

  test('stays published when its flags are dismissed', async () => {
    await flagTarget(neighbour, target);

    await admin.call('dismissFlags', target);

    expect(await readReport()).toMatchObject({status: 'uncleaned'});
    expect(await readCollection('abuseFlags')).toMatchObject([
      {status: 'resolved'},
    ]);
    expect(await readAuditActions()).toEqual(['flagsDismissed']);
  });

  test('keeps its flags when those of another target are dismissed', async () => {
    await flagTarget(neighbour, target);

    await admin.call('dismissFlags', {targetType: 'user', targetId: author.id});

    expect(await readCollection('abuseFlags')).toMatchObject([
      {status: 'open'},
    ]);
  });
});

describe('a message', () => {
  beforeEach(async () => {
    await createMessage(neighbour, author, {text: 'Hello'});
    target = getMessageTarget(
      await createMessage(author, neighbour, {text: 'An insult'}),
    );
  });

  test('is deleted from its conversation and from its flag', async () => {
    await flagTarget(neighbour, target);

    await moderateTarget(['removeContent']);

    expect(
      await readCollection(`conversations/${target.conversationId}/messages`),
    ).toMatchObject([{text: 'Hello'}]);
    expect(await readCollection('abuseFlags')).toMatchObject([
      {messageText: null},
    ]);
    expect(await readNotice(author)).toMatchObject({action: 'messageDeleted'});
    expect(await readAuditActions()).toEqual(['messageDeleted']);
  });

  test('cannot be moderated without a flag', async () => {
    await expect(moderateTarget(['removeContent'])).rejects.toMatchObject({
      details: {reason: 'not-found'},
    });
  });
});

describe('a user', () => {
  test('appears in the audit log only as targetUserId', async () => {
    target = {targetType: 'user', targetId: author.id};
    await flagTarget(neighbour, target);

    await admin.call('dismissFlags', target);

    const [{targetUserId, ...otherFields}] = await readAuditLog();
    expect(targetUserId).toBe(author.id);
    expect(JSON.stringify(otherFields)).not.toContain(author.id);
  });

  test('is not suspended if they are the last admin', async () => {
    target = {targetType: 'user', targetId: admin.id};
    await flagTarget(neighbour, target);

    await expect(moderateTarget(['suspendAuthor'])).rejects.toMatchObject({
      details: {reason: 'last-admin'},
    });
    expect(await readCollection('abuseFlags')).toMatchObject([
      {status: 'open'},
    ]);
  });
});
