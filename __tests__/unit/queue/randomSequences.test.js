import {MINUTE_MS} from '@tidypin/domain';
import fc from 'fast-check';
import {
  deleteQueuedReport,
  editQueuedReport,
  retryQueueItem,
  selectQueueItems,
} from '../../../src/store/queue';
import {getResizedUri} from '../../support/queue/createProcessServices';
import {createQueueHarness} from '../../support/queue/createQueueHarness';
import {LATENCY_MS} from '../../support/queue/createTransport';
import {advanceTime, setUpFakeClock} from '../../support/queue/fakeClock';

const SEED = Number(process.env.QUEUE_TEST_SEED ?? 1);
const SEQUENCE_COUNT = 500;
const USER_IDS = ['maya', 'tomas'];
const DRAIN_DURATION_MS = 600 * MINUTE_MS;
const FAULTS = ['lost-request', 'lost-response', 'no-response', 'refusal'];

setUpFakeClock();

/** Each runs one step. `reports` is what the users expect; `report` is one of the current user's. */
const COMMANDS = {
  async send({app, reports, label, number}) {
    const sourceUris = ['a', 'b', 'c']
      .slice(number % 3)
      .map(suffix => label + suffix);
    const {id} = await app.sendReport({sourceUris, comment: label});
    reports.push({
      id,
      userId: app.phone.userId,
      sourceUris,
      comment: label,
      isNameHidden: false,
    });
  },
  async clean({app, report, label, number}) {
    if (report && !report.isCleaned) {
      const cleanSourceUri = number % 2 ? label : null;
      await app.cleanReport({id: report.id}, cleanSourceUri);
      Object.assign(report, {isCleaned: true, cleanSourceUri});
    }
  },
  async edit({app, report, label}) {
    const item = report && app.getItem(report);
    if (!item) {
      return;
    }
    const changes = {comment: label, isNameHidden: !report.isNameHidden};
    if (item.submissionStatus === 'unsent') {
      changes.sourceUris = [label];
      await app.sendReport({clientId: report.id, ...changes});
    } else {
      await app.dispatch(editQueuedReport({reportId: report.id, ...changes}));
    }
    Object.assign(report, changes, {isEditedAfterCleanup: report.isCleaned});
  },
  async delete({app, report}) {
    if (report && app.getItem(report)) {
      await app.dispatch(deleteQueuedReport(report.id));
      report.isDeleted = true;
    }
  },
  toggleConnection: ({app}) => app.setIsOnline(!app.phone.isOnline),
  restart: ({app}) => app.restartApp(),
  switchAccount: ({app}) =>
    app.switchAccount(USER_IDS.find(id => id !== app.phone.userId)),
  addFault: ({app, fault, number}) => app.addFault(...fault, 1 + (number % 6)),
};

const faultArbitrary = fc.oneof(
  fc.tuple(
    fc.constantFrom('upload', 'submitReport'),
    fc.constantFrom(...FAULTS, 'late-request'),
  ),
  fc.tuple(
    fc.constantFrom('updateReport', 'markReportCleaned', 'removeReport'),
    fc.constantFrom(...FAULTS),
  ),
);

const stepArbitrary = fc.record({
  command: fc.constantFrom('send', 'addFault', ...Object.keys(COMMANDS)),
  number: fc.nat(11),
  fault: faultArbitrary,
  // Most steps run before, during or just after a request.
  delayMs: fc.constantFrom(
    ...[0, 0.3, 0.7, 1, 1.7].map(factor => factor * LATENCY_MS),
    1000,
    2 * MINUTE_MS,
  ),
});

async function runSteps(app, steps) {
  const reports = [];
  for (const [index, step] of steps.entries()) {
    const report = reports
      .filter(
        ({userId, isDeleted}) => userId === app.phone.userId && !isDeleted,
      )
      .at(step.number < 9 ? -1 : -2);
    const label = `step-${index}`;
    await COMMANDS[step.command]({...step, app, reports, report, label});
    await advanceTime(step.delayMs);
  }
  return reports;
}

/** Runs the queue until it is empty. An item that stops on the way must be failed and retryable. */
async function drainQueue(app) {
  await advanceTime(DRAIN_DURATION_MS);
  // Each round consumes an injected fault, so this ends.
  while (app.select(selectQueueItems).length > 0) {
    const faultCount = app.getFaultCount();
    const items = app.select(selectQueueItems);
    for (const item of items) {
      expect(item.isFailed).toBe(true);
      app.dispatch(retryQueueItem(item.reportId));
    }
    await advanceTime(DRAIN_DURATION_MS);
    expect(
      app.getFaultCount() + app.select(selectQueueItems).length,
    ).toBeLessThan(faultCount + items.length);
  }
}

function expectStored(app, report) {
  const stored = app.server.reports.get(report.id);
  expect(stored).toMatchObject({
    reporterId: report.userId,
    photos: report.sourceUris.map(getResizedUri),
    isNameHidden: report.isNameHidden,
    status: 'uncleaned',
    ...(report.isCleaned && {
      status: 'cleaned',
      cleanerId: report.userId,
      cleanPhoto: report.cleanSourceUri && getResizedUri(report.cleanSourceUri),
    }),
  });
  // The server refuses a new comment after a cleanup, and the user is told.
  const isCommentRefused =
    report.isEditedAfterCleanup && app.conflicts.includes('update');
  expect(isCommentRefused || stored.comment === report.comment).toBe(true);
}

function expectDeleted(app, report) {
  const status = app.server.reports.get(report.id)?.status;
  // A cleanup that reached the server first is final, and the user is told.
  const isRefused = report.isCleaned && app.conflicts.includes('removal');
  expect([undefined, 'removed', isRefused && 'cleaned']).toContain(status);
}

test(`every report that was not deleted is stored once, under its own account, with its photos, in ${SEQUENCE_COUNT} random sequences`, async () => {
  const sequences = fc.array(stepArbitrary, {
    minLength: 4,
    maxLength: 24,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(sequences, async steps => {
      const app = await createQueueHarness();
      const reports = await runSteps(app, steps);
      app.setIsOnline(true);
      for (const userId of USER_IDS) {
        app.switchAccount(userId);
        await drainQueue(app);
      }
      await app.restartApp();
      app.terminateApp();
      jest.clearAllTimers();

      for (const report of reports) {
        (report.isDeleted ? expectDeleted : expectStored)(app, report);
      }
      expect(reports.map(({id}) => id)).toEqual(
        expect.arrayContaining([...app.server.reports.keys()]),
      );
      expect(app.phone.files.size).toBe(0);
    }),
    {seed: SEED, numRuns: SEQUENCE_COUNT},
  );
}, 180_000);
