import {MINUTE_MS} from '@tidypin/domain';
import {
  selectCleanupDelivery,
  selectLocalReportChanges,
  selectQueueItems,
  selectReportDelivery,
} from '../../../src/store/queue';
import {createQueueHarness} from '../../support/queue/createQueueHarness';
import {LATENCY_MS} from '../../support/queue/createTransport';
import {advanceTime, setUpFakeClock} from '../../support/queue/fakeClock';

setUpFakeClock();

async function createOtherUsersReport(app) {
  app.switchAccount('tomas');
  const report = await app.sendReport();
  await advanceTime();
  app.switchAccount('maya');
  return report;
}

describe('a report', () => {
  test('is sent as its photos, the submission, then the cleanup', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport({sourceUris: ['a.jpg', 'b.jpg']});
    await app.cleanReport(report, 'after.jpg');

    app.setIsOnline(true);
    await advanceTime();

    expect(app.requests.map(({name}) => name)).toEqual([
      'upload',
      'upload',
      'submitReport',
      'upload',
      'markReportCleaned',
    ]);
  });

  test('earns points only once the server accepts it', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();
    const getDelivery = () => app.select(selectReportDelivery, report.id);
    expect(getDelivery()).toMatchObject({status: 'pending', awardedPoints: 0});

    app.setIsOnline(true);
    expect(getDelivery()).toMatchObject({
      status: 'uploading',
      awardedPoints: 0,
    });

    await advanceTime();
    expect(getDelivery()).toMatchObject({status: 'accepted', awardedPoints: 1});
  });

  test('is stored once after a restart during its submission', async () => {
    const app = await createQueueHarness();
    await app.sendReport();
    await advanceTime(1.5 * LATENCY_MS);

    await app.restartApp();
    await advanceTime();

    expect(app.getRequestCount('submitReport')).toBe(2);
    expect(app.server.reports.size).toBe(1);
    expect(app.select(selectQueueItems)).toEqual([]);
  });

  test('is a local change until it is cleaned', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();
    expect(app.select(selectLocalReportChanges)).toMatchObject({
      reports: [{id: report.id, status: 'pending'}],
      closedReportIds: [],
    });

    await app.cleanReport(report);

    const {closedReportIds} = app.select(selectLocalReportChanges);
    expect(closedReportIds).toEqual([report.id]);
  });
});

describe('several reports', () => {
  test('are submitted one at a time, oldest first', async () => {
    const app = await createQueueHarness({isOnline: false});
    const reports = [];
    for (let index = 0; index < 5; index += 1) {
      reports.push(await app.sendReport());
    }

    app.setIsOnline(true);
    await advanceTime();

    const calls = app.requests.filter(({name}) => name === 'submitReport');
    const intervals = calls
      .slice(1)
      .map((call, index) => call.sentAt - calls[index].sentAt);
    expect(calls.map(({input}) => input.clientId)).toEqual(
      reports.map(({id}) => id),
    );
    expect(Math.min(...intervals)).toBeGreaterThanOrEqual(LATENCY_MS);
  });

  test.each([
    ['upload', 1000],
    ['submitReport', 11_000],
  ])(
    'are delayed by an unanswered %s for at most %i ms',
    async (name, delayMs) => {
      const app = await createQueueHarness();
      app.addFault(name, 'no-response');
      await app.sendReport();
      const secondReport = await app.sendReport();

      await advanceTime(delayMs);

      expect([...app.server.reports.keys()]).toEqual([secondReport.id]);
    },
  );
});

describe('a cleanup', () => {
  test.each([
    ['uploading its photo', 0],
    ['being submitted', 1.5 * LATENCY_MS],
    ['already accepted', 1000],
  ])('follows an own report that is %s', async (_, delayMs) => {
    const app = await createQueueHarness();
    const {id} = await app.sendReport();
    await advanceTime(delayMs);

    await app.cleanReport({id});
    await advanceTime();

    const expected = {status: 'accepted', awardedPoints: 1, error: null};
    expect(app.server.reports.get(id).status).toBe('cleaned');
    expect(app.select(selectReportDelivery, id)).toEqual(expected);
    expect(app.select(selectCleanupDelivery, id)).toEqual(expected);
  });

  test("of another user's report is sent after a restart and a reconnection", async () => {
    const app = await createQueueHarness();
    const report = await createOtherUsersReport(app);
    app.setIsOnline(false);
    await app.cleanReport(report, 'after.jpg');

    await app.restartApp();
    app.setIsOnline(true);
    await advanceTime();

    expect(app.server.reports.get(report.id).cleanerId).toBe('maya');
  });

  test('completes with a notice and no points if another cleaner was first', async () => {
    const app = await createQueueHarness();
    const report = await createOtherUsersReport(app);
    await app.server.handleRequest('markReportCleaned', 'tomas', {
      reportId: report.id,
    });

    await app.cleanReport(report, 'after.jpg');
    await advanceTime();

    expect(app.conflicts).toEqual(['cleanup']);
    expect(app.getItem(report)).toBeUndefined();
    expect(app.select(selectCleanupDelivery, report.id)).toMatchObject({
      status: 'accepted',
      awardedPoints: 0,
      error: {reason: 'already-cleaned'},
    });
  });
});

describe('accounts', () => {
  test('the queue is hidden from, and not sent by, another account', async () => {
    const app = await createQueueHarness({isOnline: false});
    await app.sendReport();

    app.switchAccount('tomas');
    app.setIsOnline(true);
    await advanceTime();

    expect(app.select(selectQueueItems)).toEqual([]);
    expect(app.requests).toEqual([]);
  });

  test('no stage starts once Firebase Auth has changed user, even before the session does', async () => {
    const app = await createQueueHarness();
    await app.sendReport();

    // The SDK sets currentUser before it notifies its listeners.
    app.getServices().firebase.auth.currentUser = {uid: 'tomas'};
    await advanceTime();

    expect(app.requests).toMatchObject([{name: 'upload', userId: 'maya'}]);
  });

  test('an item interrupted by an account switch is sent when its owner returns', async () => {
    const app = await createQueueHarness();
    const report = await app.sendReport();
    app.switchAccount('tomas');
    await advanceTime();

    app.switchAccount('maya');
    await advanceTime();

    expect(app.server.reports.get(report.id).reporterId).toBe('maya');
  });

  test('a cold start sends nothing until Firebase Auth answers', async () => {
    const app = await createQueueHarness();
    await app.restartApp({isAuthReady: false});
    const report = await app.sendReport();
    await advanceTime(5 * MINUTE_MS);
    expect(app.requests).toEqual([]);

    app.setAuthUser('maya');
    await advanceTime();

    expect(app.server.reports.has(report.id)).toBe(true);
  });
});
