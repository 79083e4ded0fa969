import {Firestore} from 'firebase-admin/firestore';
import {handleEraseAccount} from '../../../functions/src/accounts/eraseAccount';
import {auth} from '../../../functions/src/core/firebase';
import {findCounterDifferences} from '../../../functions/src/statistics/findCounterDifferences';
import {readGlobalCounts} from '../../support/counters';
import {readDatabase} from '../../support/database';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {readMediaRecord} from '../../support/media';
import {cleanReport} from '../../support/reports';
import {waitUntil} from '../../support/waitUntil';
import {createCommunity} from './createCommunity';

let community;

async function prepareDeletion(shouldRemoveContent) {
  await resetEmulators();
  community = await createCommunity();
  await community.user.call('prepareAccountDeletion', {shouldRemoveContent});
}

/** Returns the path of each document whose path or data holds the user's id, name or e-mail. */
async function findPersonalData() {
  const {id, displayName, email} = community.user;
  const pattern = new RegExp([id, displayName, email].join('|'), 'i');
  return Object.entries(await readDatabase())
    .filter(entry => pattern.test(JSON.stringify(entry)))
    .map(([documentPath]) => documentPath);
}

describe('deleting the Auth user', () => {
  let initialGlobalCounts;

  beforeAll(async () => {
    await prepareDeletion(false);
    initialGlobalCounts = await readGlobalCounts();

    await auth.deleteUser(community.user.id);
    await waitUntil(
      async () => (await readCollection('deletionRequests')).length === 0,
    );
  });

  test('leaves neither the id, the name nor the e-mail in any collection', async () => {
    expect(await findPersonalData()).toEqual([]);
  });

  test('keeps a report as anonymous, with its photo and comment', async () => {
    const {id, photoUrls, comment} = community.ownReport;

    expect(await readDocument(`reports/${id}`)).toMatchObject({
      reporterId: null,
      cleanerId: community.otherUser.id,
      photoUrls,
      comment,
    });
    expect(await readMediaRecord(photoUrls[0])).toBeDefined();
  });

  test('deletes an unused upload', async () => {
    expect(await readMediaRecord(community.unusedPhotoUrl)).toBeUndefined();
  });

  test('leaves the global counts unchanged', async () => {
    expect(await readGlobalCounts()).toEqual(initialGlobalCounts);
  });

  test('leaves no difference for a recount', async () => {
    expect(await findCounterDifferences()).toEqual([]);
  });

  test("keeps only the other member's other conversation", async () => {
    expect(await readCollection('conversations')).toMatchObject([
      {id: community.unrelatedMessage.conversationId},
    ]);
  });

  test('passes the organisation to its other member', async () => {
    expect(
      await readDocument(`organisations/${community.orgId}`),
    ).toMatchObject({
      applicantId: community.otherUser.id,
    });
  });
});

describe('an erasure with shouldRemoveContent that is interrupted and retried', () => {
  let pathsAfterInterruption;

  beforeAll(async () => {
    await prepareDeletion(true);
    const event = {userId: community.user.id, now: new Date()};
    jest
      .spyOn(Firestore.prototype, 'runTransaction')
      .mockRejectedValueOnce(new Error('Instance terminated'));
    await Promise.allSettled([handleEraseAccount(event)]);
    jest.restoreAllMocks();

    // A cleanup normally updates the reporter's user document; it must not create it again.
    const reports = await readCollection('reports');
    const openReport = reports.find(report => report.status === 'uncleaned');
    await cleanReport(community.otherUser, openReport);
    pathsAfterInterruption = await findPersonalData();
    await handleEraseAccount(event);
  });

  test('deletes the user document before the other records', () => {
    const {user, ownReport} = community;

    expect(pathsAfterInterruption).not.toContain(`users/${user.id}`);
    expect(pathsAfterInterruption).toContain(
      `contributions/${user.id}_${ownReport.id}`,
    );
  });

  test('completes', async () => {
    expect(await findPersonalData()).toEqual([]);
  });

  test("removes a report's photo and comment, and keeps its cleaner's photo", async () => {
    const {id, photoUrls, cleanPhotoUrl} = community.ownReport;

    expect(await readDocument(`reports/${id}`)).toMatchObject({
      photoUrls: [],
      comment: null,
      cleanPhotoUrl,
    });
    expect(await readMediaRecord(photoUrls[0])).toBeUndefined();
  });

  test("removes a cleanup's photo, and keeps its reporter's content", async () => {
    const {id, photoUrls, comment, cleanPhotoUrl} = community.cleanedReport;

    expect(await readDocument(`reports/${id}`)).toMatchObject({
      photoUrls,
      comment,
      cleanPhotoUrl: null,
    });
    expect(await readMediaRecord(cleanPhotoUrl)).toBeUndefined();
  });
});
