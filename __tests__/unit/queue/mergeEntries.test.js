import {mergeEntries} from '../../../src/screens/contributions/mergeEntries';
import {deleteQueuedReport, selectLatestItems} from '../../../src/store/queue';
import {createQueueHarness} from '../../support/queue/createQueueHarness';
import {advanceTime, setUpFakeClock} from '../../support/queue/fakeClock';

setUpFakeClock();

async function sendAcceptedReport() {
  const app = await createQueueHarness();
  const report = await app.sendReport();
  await advanceTime();
  const contribution = {
    report: {...report, status: 'uncleaned'},
    isReporter: true,
    locatorPoints: 1,
  };
  const getEntries = overrides =>
    mergeEntries({
      contributions: [contribution],
      latestItems: app.select(selectLatestItems),
      removedReportIds: [],
      ...overrides,
    });
  return {app, report, getEntries};
}

test('an accepted report is listed while the page predates it', async () => {
  const {report, getEntries} = await sendAcceptedReport();

  expect(getEntries({contributions: [], requestedAt: 1})).toMatchObject([
    {id: report.id, locatorPoints: 1, queueItem: null},
  ]);
});

test('a page read after the acceptance decides alone', async () => {
  const {getEntries} = await sendAcceptedReport();

  expect(getEntries({contributions: [], requestedAt: Date.now()})).toEqual([]);
});

test('a stored report and its queued cleanup share one entry, without cleaner points', async () => {
  const {app, report, getEntries} = await sendAcceptedReport();
  app.setIsOnline(false);

  await app.cleanReport(report);

  expect(getEntries()).toMatchObject([
    {status: 'cleaned', locatorPoints: 1, cleanerPoints: 0},
  ]);
});

test('a report that the queue removed leaves a page that predates the removal', async () => {
  const {app, report, getEntries} = await sendAcceptedReport();

  await app.dispatch(deleteQueuedReport(report.id));
  await advanceTime();

  expect(getEntries({requestedAt: 1})).toEqual([]);
});
