import fc from 'fast-check';
import {firestore} from '../../../functions/src/core/firebase';
import {handleGetRankings} from '../../../functions/src/rankings/getRankings';
import {findCounterDifferences} from '../../../functions/src/statistics/findCounterDifferences';
import {readPublicStats} from '../../../functions/src/statistics/readPublicStats';
import {readGlobalCounts} from '../../support/counters';
import {readDocument, resetEmulators} from '../../support/emulators';
import {cleanReport, createReport} from '../../support/reports';
import {createUser} from '../../support/users';
import {
  COMPETITION,
  countEvents,
  listEvents,
  RANKING_PERIODS,
  sumPoints,
} from './ledgerModel';

const CATEGORY_IDS = ['plastic', 'glass', 'hazardous'];
const POSITIONS = {
  FR: {lat: 48.86, lon: 2.35},
  BR: {lat: -23.55, lon: -46.63},
  unknown: {lat: 30, lon: -30},
};
// Each boundary and the millisecond before it.
const TIMES = [COMPETITION.startAt, '2026-05-01', COMPETITION.endAt]
  .map(Date.parse)
  .flatMap(timeMs => [timeMs - 1, timeMs])
  .map(timeMs => new Date(timeMs).toISOString());

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'report',
    'report',
    'report',
    'clean',
    'clean',
    'remove',
  ),
  userIndex: fc.nat(2),
  reportIndex: fc.nat(20),
  time: fc.constantFrom(...TIMES),
  categoryIds: fc.subarray(CATEGORY_IDS, {minLength: 1}),
  countryCode: fc.constantFrom(...Object.keys(POSITIONS)),
});

/** Runs the operations in time order and returns the model's remaining reports. */
async function runOperations(operations, users) {
  const reports = new Set();
  for (const {kind, userIndex, reportIndex, ...fields} of TIMES.flatMap(time =>
    operations.filter(operation => operation.time === time),
  )) {
    const {time, categoryIds, countryCode} = fields;
    const user = users[userIndex];
    const now = new Date(time);
    const openReports = [...reports].filter(report => !report.cleanup);
    const target = openReports[reportIndex % openReports.length];
    if (kind === 'report' || !target) {
      const input = {categoryIds, ...POSITIONS[countryCode], now};
      const report = await createReport(user, input);
      reports.add({...report, ...fields, userId: user.id});
    } else if (kind === 'clean') {
      await cleanReport(user, target, {now});
      target.cleanup = {userId: user.id, time};
    } else {
      const reporter = users.find(({id}) => id === target.userId);
      await reporter.call('removeReport', {reportId: target.id});
      reports.delete(target);
    }
  }
  return [...reports];
}

function expectCounts({registeredCount = 0, cleanedCount = 0} = {}, events) {
  expect({registeredCount, cleanedCount}).toEqual(countEvents(events));
}

async function expectDashboard(userId, reports) {
  const events = listEvents(reports).filter(event => event.userId === userId);
  expect(await readDocument(`users/${userId}`)).toMatchObject({
    ...countEvents(events),
    uncleanedCount: reports.filter(
      report => report.userId === userId && !report.cleanup,
    ).length,
    locatorPoints: sumPoints(events, 'locator', userId),
    cleanerPoints: sumPoints(events, 'cleaner', userId),
  });
  for (const monthId of ['2026-04', '2026-05']) {
    expectCounts(
      await readDocument(`users/${userId}/monthlyCounts/${monthId}`),
      events.filter(event => event.time.startsWith(monthId)),
    );
  }
}

async function expectRankings(rankingType, users, events) {
  for (const {period, now, isCounted} of RANKING_PERIODS) {
    const {entries} = await handleGetRankings({
      caller: users[0],
      input: {rankingType, period},
      now: new Date(now),
    });
    for (const {id} of users) {
      expect(entries.find(entry => entry.userId === id)?.points ?? 0).toBe(
        sumPoints(events.filter(isCounted), rankingType, id),
      );
    }
  }
}

async function expectStatisticsAndApi(events) {
  const globalCounts = await readGlobalCounts();
  const range = {startDate: '2026-04-30', endDate: '2026-05-02'};
  const readTotals = async filter =>
    (await readPublicStats({...range, ...filter})).totals;

  expectCounts(globalCounts, events);
  for (const categoryId of CATEGORY_IDS) {
    const matches = events.filter(event =>
      event.categoryIds.includes(categoryId),
    );
    expectCounts(globalCounts.categories[categoryId], matches);
    expectCounts(await readTotals({categoryId}), matches);
  }
  for (const countryCode of Object.keys(POSITIONS)) {
    const matches = events.filter(event => event.countryCode === countryCode);
    expectCounts(globalCounts.countries[countryCode], matches);
    expectCounts(await readTotals({countryCode}), matches);
  }
  for (const date of ['2026-04-30', '2026-05-01', '2026-05-02']) {
    const matches = events.filter(event => event.time.startsWith(date));
    expectCounts(await readTotals({startDate: date, endDate: date}), matches);
  }
}

async function expectMapCount(reports) {
  const snapshot = await firestore
    .collection('reports')
    .where('status', '==', 'uncleaned')
    .orderBy('geohash')
    .count()
    .get();
  expect(snapshot.data().count).toBe(
    reports.filter(report => !report.cleanup).length,
  );
}

test('every figure agrees after random reports, cleanups and removals', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, {minLength: 16, maxLength: 24}),
      async operations => {
        await resetEmulators();
        await firestore.doc('competitions/spring').set({
          startAt: new Date(COMPETITION.startAt),
          endAt: new Date(COMPETITION.endAt),
        });
        const users = await Promise.all([
          createUser(),
          createUser(),
          createUser(),
        ]);

        const reports = await runOperations(operations, users);

        const events = listEvents(reports);
        await Promise.all(users.map(({id}) => expectDashboard(id, reports)));
        await expectRankings('locator', users, events);
        await expectRankings('cleaner', users, events);
        await expectStatisticsAndApi(events);
        await expectMapCount(reports);
        expect(await findCounterDifferences()).toEqual([]);
      },
    ),
    // Shrinking would repeat each slow run many times.
    {seed: 1, numRuns: 8, endOnFailure: true},
  );
}, 180_000);
