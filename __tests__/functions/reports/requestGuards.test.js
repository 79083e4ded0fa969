import {randomUUID} from 'node:crypto';
import {firestore} from '../../../functions/src/core/firebase';
import {readDatabase} from '../../support/database';
import {resetEmulators} from '../../support/emulators';
import {createReport, createReportInput} from '../../support/reports';
import {callFunction, createAuthUser, createUser} from '../../support/users';

const reportId = randomUUID();
const reportInput = createReportInput();

const VALID_INPUTS = {
  submitReport: reportInput,
  markReportCleaned: {reportId, lat: reportInput.lat, lon: reportInput.lon},
  updateReport: {reportId, comment: 'Under the tree'},
  removeReport: {reportId},
};

let reporter;
let callersByReason;
let initialDatabase;

// No request of this file writes, so the tests share one database.
beforeAll(async () => {
  await resetEmulators();
  reporter = await createUser();
  await createReport(reporter, {clientId: reportId});
  const suspendedUser = await createUser();
  await firestore.doc(`users/${suspendedUser.id}`).update({isSuspended: true});
  callersByReason = {
    unauthenticated: null,
    'profile-missing': await createAuthUser(),
    'account-suspended': suspendedUser,
  };
  initialDatabase = await readDatabase();
});

test.each([
  ['submitReport', 'clientId', undefined],
  ['submitReport', 'clientId', 'reports/1'],
  ['submitReport', 'photoUrls', []],
  ['submitReport', 'photoUrls', [1, 2, 3, 4].map(name => `file:///${name}`)],
  ['submitReport', 'photoUrls', ['https://tracker.example/pixel.jpg']],
  ['submitReport', 'categoryIds', []],
  ['submitReport', 'categoryIds', ['glass', 'glass']],
  ['submitReport', 'categoryIds', ['unlisted']],
  ['submitReport', 'lat', 90.1],
  ['submitReport', 'lat', NaN],
  ['submitReport', 'lon', '2.36'],
  ['submitReport', 'comment', 'a'.repeat(501)],
  ['submitReport', 'capturedAt', 'yesterday'],
  ['submitReport', 'capturedAt', '0000-01-01T00:00:00Z'],
  ['submitReport', 'isNameHidden', 'true'],
  ['submitReport', 'status', 'cleaned'],
  ['markReportCleaned', 'reportId', '../users/1'],
  ['markReportCleaned', 'lat', undefined],
  ['markReportCleaned', 'lon', 181],
  ['markReportCleaned', 'cleanPhotoUrl', 'https://tracker.example/pixel.jpg'],
  ['updateReport', 'reportId', ''],
  ['updateReport', 'comment', 'a'.repeat(501)],
  ['updateReport', 'lat', 0],
  ['removeReport', 'reportId', 7],
])(
  '%s names a malformed %s and writes nothing (case %#)',
  async (functionName, field, value) => {
    const input = {...VALID_INPUTS[functionName], [field]: value};

    await expect(reporter.call(functionName, input)).rejects.toMatchObject({
      code: 'invalid-argument',
      details: {field},
    });
    expect(await readDatabase()).toEqual(initialDatabase);
  },
);

describe.each(Object.entries(VALID_INPUTS))('%s', (functionName, input) => {
  test.each(['unauthenticated', 'profile-missing', 'account-suspended'])(
    'refuses a caller with %s',
    async reason => {
      const request = callFunction(
        functionName,
        callersByReason[reason],
        input,
      );

      await expect(request).rejects.toMatchObject({details: {reason}});
    },
  );
});
