import {randomUUID} from 'node:crypto';
import {getDayId} from '@tidypin/domain';
import {Timestamp} from 'firebase-admin/firestore';
import {firestore} from '../../../functions/src/core/firebase';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {cleanReport, createReport} from '../../support/reports';
import {createUser} from '../../support/users';

let reporter;
let report;

beforeEach(async () => {
  await resetEmulators();
  reporter = await createUser();
  report = await createReport(reporter, {
    categoryIds: ['hazardous'],
    isNameHidden: true,
  });
});

function removeReport(user) {
  return user.call('removeReport', {reportId: report.id});
}

test('reduces the report to a tombstone without a contribution', async () => {
  await removeReport(reporter);

  expect(await readDocument(`reports/${report.id}`)).toEqual({
    clientId: report.id,
    status: 'removed',
    removedAt: expect.any(Timestamp),
  });
  expect(await readCollection('contributions')).toEqual([]);
});

test('reverses points and counts once, also on a replay', async () => {
  await removeReport(reporter);
  await removeReport(reporter);

  expect(await readDocument(`users/${reporter.id}`)).toMatchObject({
    locatorPoints: 0,
    registeredCount: 0,
    uncleanedCount: 0,
  });
});

test('prevents a delayed submission from publishing the report', async () => {
  const clientId = randomUUID();
  await reporter.call('removeReport', {reportId: clientId});

  await createReport(reporter, {clientId});

  expect(await readDocument(`reports/${clientId}`)).toMatchObject({
    status: 'removed',
  });
});

test('refuses the 201st unknown id of a day', async () => {
  await firestore
    .doc(`users/${reporter.id}/quotas/tombstones`)
    .set({dayId: getDayId(new Date()), count: 199});
  await reporter.call('removeReport', {reportId: randomUUID()});

  const request = reporter.call('removeReport', {reportId: randomUUID()});

  await expect(request).rejects.toMatchObject({
    details: {reason: 'daily-limit-reached'},
  });
});

test('refuses anyone but the reporter', async () => {
  await expect(removeReport(await createUser())).rejects.toMatchObject({
    details: {reason: 'not-report-owner'},
  });
});

test('refuses a cleaned report', async () => {
  await cleanReport(reporter, report);

  await expect(removeReport(reporter)).rejects.toMatchObject({
    details: {reason: 'already-cleaned'},
  });
});
