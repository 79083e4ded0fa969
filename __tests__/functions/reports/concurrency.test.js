import {GrpcStatus} from 'firebase-admin/firestore';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {
  cleanReport,
  createReport,
  createReportInput,
} from '../../support/reports';
import {createUser} from '../../support/users';

let reporter;

beforeEach(async () => {
  await resetEmulators();
  reporter = await createUser();
});

function settleRequest(sendRequest) {
  return sendRequest().then(
    () => 'accepted',
    error => error.details?.reason ?? error.code,
  );
}

/** Sends all requests at once, then repeats the aborted ones in turn, as the upload queue does. */
async function sendConcurrently(requests) {
  const outcomes = await Promise.all(requests.map(settleRequest));
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome === GrpcStatus.ABORTED) {
      outcomes[index] = await settleRequest(requests[index]);
    }
  }
  return outcomes.sort();
}

function submitConcurrently(inputs) {
  return sendConcurrently(
    inputs.map(input => () => reporter.call('submitReport', input)),
  );
}

async function expectStoredReportCount(count) {
  expect(await readCollection('reports')).toHaveLength(count);
  expect(await readDocument(`users/${reporter.id}`)).toMatchObject({
    locatorPoints: count,
  });
}

test('20 concurrent submissions of one clientId store one report', async () => {
  const outcomes = await submitConcurrently(
    Array(20).fill(createReportInput()),
  );

  expect(outcomes).toEqual(Array(20).fill('accepted'));
  await expectStoredReportCount(1);
});

test('60 concurrent distinct submissions store exactly 50', async () => {
  const inputs = Array.from({length: 60}, () => createReportInput());

  expect(await submitConcurrently(inputs)).toEqual([
    ...Array(50).fill('accepted'),
    ...Array(10).fill('daily-limit-reached'),
  ]);
  await expectStoredReportCount(50);
});

test('two simultaneous cleaners yield one award', async () => {
  const report = await createReport(reporter);
  const cleaners = await Promise.all([createUser(), createUser()]);

  const outcomes = await sendConcurrently(
    cleaners.map(cleaner => () => cleanReport(cleaner, report)),
  );

  const users = await readCollection('users');
  expect(outcomes).toEqual(['accepted', 'already-cleaned']);
  expect(users.map(user => user.cleanerPoints).sort()).toEqual([0, 0, 2]);
});
