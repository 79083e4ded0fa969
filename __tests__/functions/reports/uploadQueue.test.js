// The app's upload queue against the real handlers. unit/queue covers its timing with a model of them.
import {DAY_MS, getDayId, MAX_REPORTS_PER_DAY} from '@tidypin/domain';
import {firestore} from '../../../functions/src/core/firebase';
import {storeMedia} from '../../../functions/src/media/storeMedia';
import {
  deleteQueuedReport,
  editQueuedReport,
  selectQueueItemCount,
} from '../../../src/store/queue';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {createQueueHarness} from '../../support/queue/createQueueHarness';
import {cleanReport, createReport} from '../../support/reports';
import {callFunction, createUser} from '../../support/users';
import {waitUntil} from '../../support/waitUntil';

const server = {
  handleRequest(name, userId, input) {
    if (name !== 'upload') {
      return callFunction(name, {id: userId}, input);
    }
    const bytes = Buffer.from(input.content);
    return storeMedia({
      key: input.key,
      variants: {full: bytes, thumbnail: bytes},
      uploaderId: userId,
      now: new Date(),
    });
  },
};

let user, app;

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
  app = await createQueueHarness({server, userId: user.id});
});
afterEach(() => {
  app.terminateApp();
  jest.restoreAllMocks();
});

function waitForEmptyQueue() {
  return waitUntil(() => app.select(selectQueueItemCount) === 0);
}

async function sendReportWithFault(fault) {
  app.addFault('submitReport', fault);
  const report = await app.sendReport();
  await waitUntil(() => app.getItem(report).error);
  return report;
}

async function reconnectAndDrainQueue() {
  app.setIsOnline(false);
  app.setIsOnline(true);
  await waitForEmptyQueue();
}

test('three offline reports at one position become three', async () => {
  app.setIsOnline(false);
  await Promise.all([app.sendReport(), app.sendReport(), app.sendReport()]);

  await reconnectAndDrainQueue();

  expect(await readCollection('reports')).toHaveLength(3);
});

test('a report whose response was lost is stored and rewarded once', async () => {
  await sendReportWithFault('lost-response');

  await reconnectAndDrainQueue();

  expect(await readCollection('reports')).toHaveLength(1);
  expect((await readDocument(`users/${user.id}`)).locatorPoints).toBe(1);
});

test('deleting an item whose response was lost also removes the stored report', async () => {
  const {id} = await sendReportWithFault('lost-response');
  await app.restartApp();

  await app.dispatch(deleteQueuedReport(id));
  await waitForEmptyQueue();

  expect((await readDocument(`reports/${id}`)).status).toBe('removed');
  expect((await readDocument(`users/${user.id}`)).locatorPoints).toBe(0);
});

test('an edit and a cleanup after a lost response both reach the stored report', async () => {
  const report = await sendReportWithFault('lost-response');
  app.setIsOnline(false);
  await app.cleanReport(report);
  await app.dispatch(
    editQueuedReport({
      reportId: report.id,
      comment: 'Edited',
      isNameHidden: true,
    }),
  );

  await reconnectAndDrainQueue();

  expect(await readDocument(`reports/${report.id}`)).toMatchObject({
    status: 'cleaned',
    comment: 'Edited',
    reporterId: null,
    cleanerId: null,
  });
});

test('an item whose upload was deleted as unused uploads it again', async () => {
  const report = await sendReportWithFault('lost-request');
  await firestore.recursiveDelete(firestore.collection('media'));

  await reconnectAndDrainQueue();

  expect(await readCollection('media')).toMatchObject([
    {usedBy: `reports/${report.id}`},
  ]);
});

test('an item over the daily limit is accepted once the day has changed', async () => {
  const quota = firestore.doc(`users/${user.id}/quotas/reports`);
  await quota.set({dayId: getDayId(Date.now()), count: MAX_REPORTS_PER_DAY});
  const report = await app.sendReport();
  const error = await waitUntil(() => app.getItem(report).error);
  expect(error.reason).toBe('daily-limit-reached');

  await quota.update({dayId: getDayId(Date.now() - DAY_MS)});
  await reconnectAndDrainQueue();

  expect(await readCollection('reports')).toMatchObject([{id: report.id}]);
});

test('a cleanup that another cleaner preceded completes with a notice', async () => {
  const otherUser = await createUser({displayName: 'Tomás R.'});
  const report = await createReport(otherUser);
  await cleanReport(otherUser, report);

  await app.cleanReport(report, 'after.jpg');
  await waitForEmptyQueue();

  expect(app.conflicts).toEqual(['cleanup']);
});
