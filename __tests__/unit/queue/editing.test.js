import {MINUTE_MS} from '@tidypin/domain';
import {
  deleteQueuedCleanup,
  deleteQueuedReport,
  editQueuedReport,
  enqueueReport,
  setEditedReportId,
} from '../../../src/store/queue';
import {createQueueHarness} from '../../support/queue/createQueueHarness';
import {LATENCY_MS} from '../../support/queue/createTransport';
import {advanceTime, setUpFakeClock} from '../../support/queue/fakeClock';

setUpFakeClock();

async function loseSubmissionResponse() {
  const app = await createQueueHarness();
  app.addFault('submitReport', 'lost-response');
  const report = await app.sendReport({comment: 'First'});
  await advanceTime();
  return {app, report, getStored: () => app.server.reports.get(report.id)};
}

function editComment(app, report, comment) {
  return app.dispatch(
    editQueuedReport({reportId: report.id, comment, isNameHidden: true}),
  );
}

function cleanAsOtherUser(app, report) {
  return app.server.handleRequest('markReportCleaned', 'tomas', {
    reportId: report.id,
  });
}

describe('an edit', () => {
  test('replaces every field before the first attempt, and keeps the cleanup', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();
    await app.cleanReport(report);

    await app.dispatch(enqueueReport({...report, categoryIds: ['glass']}));
    app.setIsOnline(true);
    await advanceTime();

    expect([...app.server.reports.values()]).toMatchObject([
      {categoryIds: ['glass'], status: 'cleaned'},
    ]);
  });

  test('locks the item while its form is open', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();
    app.dispatch(setEditedReportId(report.id));
    app.setIsOnline(true);
    await advanceTime();
    expect(app.requests).toEqual([]);

    app.dispatch(setEditedReportId(null));
    await advanceTime();

    expect(app.server.reports.size).toBe(1);
  });

  test('after an attempt reaches the stored report as an update', async () => {
    const {app, report, getStored} = await loseSubmissionResponse();

    await editComment(app, report, 'Second');
    await advanceTime();

    expect(getStored()).toMatchObject({comment: 'Second', isNameHidden: true});
  });

  test('of the categories after an attempt is refused', async () => {
    const {app, report} = await loseSubmissionResponse();

    const request = app.dispatch(
      enqueueReport({...report, categoryIds: ['glass']}),
    );

    await expect(request).rejects.toMatchObject({
      details: {reason: 'report-already-sent'},
    });
  });

  test('made while an earlier one is in flight is sent after it', async () => {
    const {app, report, getStored} = await loseSubmissionResponse();
    await editComment(app, report, 'Second');
    await advanceTime(1.5 * LATENCY_MS);
    expect(app.requests.at(-1).name).toBe('updateReport');

    await editComment(app, report, 'Third');
    await advanceTime();

    expect(getStored().comment).toBe('Third');
  });

  test('is still sent if the item completed while the user was typing', async () => {
    const app = await createQueueHarness();
    const report = await app.sendReport();
    await advanceTime();

    await editComment(app, report, 'Second');
    await advanceTime();

    expect(app.server.reports.get(report.id).comment).toBe('Second');
  });

  test('of a report cleaned meanwhile still hides the name, with a notice', async () => {
    const {app, report, getStored} = await loseSubmissionResponse();
    await cleanAsOtherUser(app, report);

    await editComment(app, report, 'Second');
    await advanceTime();

    expect(getStored()).toMatchObject({comment: 'First', isNameHidden: true});
    expect(app.conflicts).toEqual(['update']);
  });
});

describe('a deletion', () => {
  test('before the first attempt needs no request', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();

    await app.dispatch(deleteQueuedReport(report.id));
    await app.restartApp();
    app.setIsOnline(true);
    await advanceTime();

    expect(app.requests).toEqual([]);
  });

  test('during a photo upload prevents the submission', async () => {
    const app = await createQueueHarness();
    const report = await app.sendReport();

    await app.dispatch(deleteQueuedReport(report.id));
    await advanceTime();

    expect(app.requests).toMatchObject([{name: 'upload'}]);
  });

  test('takes precedence over a submission that reaches the server after it', async () => {
    const app = await createQueueHarness();
    app.addFault('submitReport', 'late-request');
    const report = await app.sendReport();
    await advanceTime();

    await app.dispatch(deleteQueuedReport(report.id));
    await advanceTime(5 * MINUTE_MS);

    expect(app.server.reports.get(report.id).status).toBe('removed');
  });

  test('of a report cleaned meanwhile completes with a notice', async () => {
    const {app, report} = await loseSubmissionResponse();
    await cleanAsOtherUser(app, report);

    await app.dispatch(deleteQueuedReport(report.id));
    await advanceTime();

    expect(app.getItem(report)).toBeUndefined();
    expect(app.conflicts).toEqual(['removal']);
  });

  test('of a cleanup keeps its report', async () => {
    const app = await createQueueHarness({isOnline: false});
    const report = await app.sendReport();
    await app.cleanReport(report, 'after.jpg');

    await app.dispatch(deleteQueuedCleanup(report.id));
    app.setIsOnline(true);
    await advanceTime();

    expect(app.server.reports.get(report.id).status).toBe('uncleaned');
  });
});
