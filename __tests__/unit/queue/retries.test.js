import {MAX_REPORTS_PER_DAY, MINUTE_MS} from '@tidypin/domain';
import {enterForeground} from '../../../src/store/deviceSlice';
import {retryQueueItem} from '../../../src/store/queue';
import {createQueueHarness} from '../../support/queue/createQueueHarness';
import {advanceTime, setUpFakeClock} from '../../support/queue/fakeClock';

setUpFakeClock();

async function sendReportWithFault(name, fault, requestCount) {
  const app = await createQueueHarness();
  app.addFault(name, fault, requestCount);
  const report = await app.sendReport();
  await advanceTime();
  return {app, report};
}

test('retries after 1, 5, 30 and 30 minutes, then marks the item failed', async () => {
  const {app, report} = await sendReportWithFault('upload', 'lost-request', 9);

  await advanceTime(600 * MINUTE_MS);

  const attemptMinutes = app.requests.map(({sentAt}) =>
    Math.round((sentAt - app.requests[0].sentAt) / MINUTE_MS),
  );
  expect(attemptMinutes).toEqual([0, 1, 6, 36, 66]);
  expect(app.getItem(report)).toMatchObject({
    isFailed: true,
    error: {reason: 'unavailable'},
  });
});

test('a permanent refusal marks the item failed at once', async () => {
  const {app, report} = await sendReportWithFault('submitReport', 'refusal');

  expect(app.getItem(report)).toMatchObject({
    isFailed: true,
    error: {reason: 'account-suspended'},
  });
});

test('a failed item is sent only when the user retries it', async () => {
  const {app, report} = await sendReportWithFault('submitReport', 'refusal');
  app.setIsOnline(false);
  app.setIsOnline(true);
  await app.restartApp();
  await advanceTime();
  expect(app.server.reports.size).toBe(0);

  app.dispatch(retryQueueItem(report.id));
  await advanceTime();

  expect(app.server.reports.size).toBe(1);
});

test('a retry skips the photos that are already uploaded', async () => {
  const {app} = await sendReportWithFault('submitReport', 'lost-request');

  await advanceTime(MINUTE_MS);

  expect(app.server.reports.size).toBe(1);
  expect(app.getRequestCount('upload')).toBe(1);
});

test.each([
  ['upload', 90_000],
  ['submitReport', 30_000],
])('%s that never settles times out after %i ms', async (name, timeoutMs) => {
  const {app, report} = await sendReportWithFault(name, 'no-response');
  await advanceTime(timeoutMs - 2000);
  expect(app.getItem(report).error).toBeNull();

  await advanceTime(2000);

  expect(app.getItem(report)).toMatchObject({
    attemptCount: 1,
    isFailed: false,
    error: {reason: 'timeout'},
  });
});

test('a reconnection ends the backoff', async () => {
  const {app} = await sendReportWithFault('upload', 'lost-request');

  app.setIsOnline(false);
  app.setIsOnline(true);
  await advanceTime();

  expect(app.server.reports.size).toBe(1);
});

test('a reconnection does not wait for the interrupted request', async () => {
  const {app} = await sendReportWithFault('submitReport', 'no-response');

  app.setIsOnline(false);
  app.setIsOnline(true);
  await advanceTime();

  expect(app.server.reports.size).toBe(1);
});

test('time offline is not an attempt', async () => {
  const {app, report} = await sendReportWithFault('upload', 'no-response');

  app.setIsOnline(false);
  await advanceTime(600 * MINUTE_MS);

  expect(app.getItem(report)).toMatchObject({attemptCount: 0, error: null});
});

test('a restart keeps the backoff', async () => {
  const {app} = await sendReportWithFault('upload', 'lost-request');

  await app.restartApp();
  await advanceTime();
  expect(app.requests).toHaveLength(1);

  await advanceTime(MINUTE_MS);
  expect(app.server.reports.size).toBe(1);
});

test.each([
  ['whose timer did not fire in the background', 2 * MINUTE_MS],
  ['that was delayed before the clock was set back', -600 * MINUTE_MS],
])('returning to the foreground sends an item %s', async (_, clockShiftMs) => {
  const {app} = await sendReportWithFault('upload', 'lost-request');
  jest.setSystemTime(Date.now() + clockShiftMs);

  app.dispatch(enterForeground());
  await advanceTime();

  expect(app.server.reports.size).toBe(1);
});

test('the 51st report of a day is sent the next UTC day, without using attempts', async () => {
  const app = await createQueueHarness();
  for (let index = 0; index < MAX_REPORTS_PER_DAY; index += 1) {
    await app.sendReport();
    await advanceTime();
  }
  const report = await app.sendReport();

  await advanceTime(Date.parse('2027-03-01T23:59:59Z') - Date.now());
  expect(app.getItem(report)).toMatchObject({
    attemptCount: 0,
    isFailed: false,
    error: {reason: 'daily-limit-reached'},
  });

  await advanceTime(2000);
  expect(app.server.reports.get(report.id).dayId).toBe('2027-03-02');
});

test('an expired upload is uploaded again at once', async () => {
  const {app} = await sendReportWithFault('submitReport', 'lost-request');
  app.server.uploads.clear();

  await advanceTime(MINUTE_MS);

  expect(app.getRequestCount('upload')).toBe(2);
  expect(app.server.reports.size).toBe(1);
});

test('an upload that always expires ends as failed', async () => {
  const app = await createQueueHarness();
  jest.spyOn(app.server.uploads, 'has').mockReturnValue(false);
  const report = await app.sendReport();

  await advanceTime(600 * MINUTE_MS);

  expect(app.getItem(report).isFailed).toBe(true);
  expect(app.getRequestCount('upload')).toBe(6);
});
