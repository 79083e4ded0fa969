import {getDayId, getGeohash} from '@tidypin/domain';
import {firestore} from '../../../functions/src/core/firebase';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {createReport, createReportInput} from '../../support/reports';
import {createUser} from '../../support/users';

let reporter;

beforeEach(async () => {
  await resetEmulators();
  reporter = await createUser();
});

function setReportQuota(count, now = new Date()) {
  return firestore
    .doc(`users/${reporter.id}/quotas/reports`)
    .set({dayId: getDayId(now), count});
}

test('stores an uncleaned report with its geohash and country', async () => {
  const report = await createReport(reporter, {comment: ' By the bench '});

  expect(await readDocument(`reports/${report.id}`)).toMatchObject({
    clientId: report.id,
    reporterId: reporter.id,
    photoUrls: report.photoUrls,
    comment: 'By the bench',
    geohash: getGeohash(report),
    countryCode: 'FR',
    status: 'uncleaned',
    cleanerId: null,
  });
});

test.each([
  [['plastic'], 1],
  [['plastic', 'glass'], 1],
  [['hazardous'], 2],
  [['plastic', 'hazardous'], 2],
])('awards categories %j %i locator points', async (categoryIds, points) => {
  const report = await createReport(reporter, {categoryIds});

  expect(report.awardedPoints).toBe(points);
  expect(await readDocument(`users/${reporter.id}`)).toMatchObject({
    locatorPoints: points,
    registeredCount: 1,
    uncleanedCount: 1,
  });
});

test('records the points, periods and categories in a contribution', async () => {
  const report = await createReport(reporter, {
    categoryIds: ['plastic', 'hazardous'],
    now: new Date('2026-03-31T23:59:59Z'),
  });

  expect(
    await readDocument(`contributions/${reporter.id}_${report.id}`),
  ).toMatchObject({
    isReporter: true,
    status: 'uncleaned',
    locatorPoints: 2,
    locatorPeriodIds: ['allTime', 'month-2026-03'],
    categoryIds: ['plastic', 'hazardous'],
  });
});

test('stores no id of a reporter who hides their name', async () => {
  const report = await createReport(reporter, {isNameHidden: true});

  const storedReport = await readDocument(`reports/${report.id}`);

  expect(JSON.stringify(storedReport)).not.toContain(reporter.id);
});

test.each([
  ['2026-05-01T10:00:00Z', '2026-05-01T10:00:00Z'],
  ['2026-05-03T10:00:00Z', '2026-05-02T10:00:00Z'],
])('on 2 May stores capturedAt %s as %s', async (capturedAt, expected) => {
  const report = await createReport(reporter, {
    capturedAt: new Date(capturedAt),
    now: new Date('2026-05-02T10:00:00Z'),
  });

  const storedReport = await readDocument(`reports/${report.id}`);

  expect(storedReport.capturedAt.toDate()).toEqual(new Date(expected));
});

test('accepts an archived category', async () => {
  await firestore.doc('categories/plastic').update({isArchived: true});

  expect(await createReport(reporter)).toMatchObject({awardedPoints: 1});
});

test('stores nothing if the profile is deleted after authorization', async () => {
  await firestore.doc(`users/${reporter.id}`).delete();

  const request = createReport(reporter, {now: new Date()});

  await expect(request).rejects.toMatchObject({
    details: {reason: 'profile-missing'},
  });
  expect(await readCollection('contributions')).toEqual([]);
});

describe('a replay', () => {
  const input = createReportInput();

  beforeEach(() => reporter.call('submitReport', input));

  test('awards no further points', async () => {
    await reporter.call('submitReport', input);

    expect(await readDocument(`users/${reporter.id}`)).toMatchObject({
      locatorPoints: 1,
    });
  });

  test('returns the first result, also at the daily limit', async () => {
    await setReportQuota(50);

    expect(await reporter.call('submitReport', input)).toEqual({
      reportId: input.clientId,
      awardedPoints: 1,
    });
  });

  test('does not restore a removed report', async () => {
    await reporter.call('removeReport', {reportId: input.clientId});

    const result = await reporter.call('submitReport', input);

    expect(result.awardedPoints).toBe(0);
    expect(await readCollection('reports')).toMatchObject([
      {status: 'removed'},
    ]);
  });

  test('by another user is refused', async () => {
    const otherUser = await createUser();

    await expect(otherUser.call('submitReport', input)).rejects.toMatchObject({
      details: {reason: 'not-report-owner'},
    });
  });
});

describe('after the 50th report of a UTC day', () => {
  const now = new Date('2026-05-01T23:59:59.999Z');
  const refusal = {details: {reason: 'daily-limit-reached'}};
  let lastReport;

  beforeEach(async () => {
    await setReportQuota(49, now);
    lastReport = await createReport(reporter, {now});
  });

  test('refuses the 51st', async () => {
    await expect(createReport(reporter, {now})).rejects.toMatchObject(refusal);
  });

  test('refunds no quota for a removal', async () => {
    await reporter.call('removeReport', {reportId: lastReport.id});

    await expect(createReport(reporter, {now})).rejects.toMatchObject(refusal);
  });

  test('accepts a report at midnight', async () => {
    const midnight = new Date('2026-05-02T00:00:00Z');

    const report = await createReport(reporter, {now: midnight});

    expect(report.awardedPoints).toBe(1);
  });
});
