// A plan is {id, reporter, scene, position, reportedAt} and, once cleaned, {cleaner, cleanedAt}.
import {DAY_MS} from '@tidypin/domain';
import {createRandom} from './createRandom';
import {COMMUNITY_ACCOUNTS, DEMO_ACCOUNTS, DEMO_POSITION} from './demoAccounts';
import {createReportId} from './demoIds';
import {DEMO_SCENES} from './demoScenes';
import {offsetPosition} from './offsetPosition';

const FIRST_SERIAL_NUMBER = 100;
const MIN_AGE_MS = DAY_MS / 6;
const RECENT_DAY_COUNT = 18;
// From this month back to eleven months ago.
const CITIZEN_MONTHLY_REPORT_COUNTS = [2, 2, 3, 4, 3, 1, 3, 2, 3, 2, 1, 1];

const {citizen, neighbour} = DEMO_ACCOUNTS;
const {amina, liWei, chloe, marc, ...abroad} = COMMUNITY_ACCOUNTS;
// An account's repetitions are its weight.
const PARIS_CLEANERS = [neighbour, neighbour, amina, liWei, chloe, citizen];

// Each row is [reporter, center, count of recent reports, count of older reports].
const ACTIVITY = [
  [neighbour, DEMO_POSITION, 9, 2],
  [amina, DEMO_POSITION, 11, 1],
  [liWei, DEMO_POSITION, 8, 1],
  [chloe, DEMO_POSITION, 6, 1],
  [marc, DEMO_POSITION, 5, 0],
  [abroad.rafael, {lat: -23.55, lon: -46.63}, 4, 6],
  [abroad.jonas, {lat: 52.52, lon: 13.4}, 3, 4],
  [abroad.youssef, {lat: 31.63, lon: -8.0}, 2, 3],
  [abroad.olivia, {lat: -37.8, lon: 144.98}, 2, 2],
  [abroad.priya, {lat: 12.97, lon: 77.59}, 2, 1],
  [abroad.giulia, {lat: 45.46, lon: 9.19}, 1, 1],
  [abroad.lucia, {lat: 40.42, lon: -3.7}, 1, 1],
  [abroad.ines, {lat: 38.75, lon: -9.16}, 1, 0],
  // The open Atlantic, counted as "Unknown".
  [abroad.ines, {lat: 38, lon: -18}, 0, 1],
];

function pickCitizenTimes(random, latestMs) {
  const latest = new Date(latestMs);
  const getMonthStartMs = monthsAgo =>
    Date.UTC(latest.getUTCFullYear(), latest.getUTCMonth() - monthsAgo);
  return CITIZEN_MONTHLY_REPORT_COUNTS.flatMap((count, monthsAgo) =>
    pickTimes(
      random,
      count,
      getMonthStartMs(monthsAgo),
      Math.min(getMonthStartMs(monthsAgo - 1), latestMs),
    ),
  );
}

function pickTimes(random, count, startMs, endMs) {
  return Array.from(
    {length: count},
    () => new Date(random.getNumber(startMs, endMs)),
  );
}

function planCleanup(random, {reporter, center, reportedAt}, now) {
  const ageMs = now - reportedAt;
  const isInParis = center === DEMO_POSITION;
  const isRecent = ageMs < 2 * RECENT_DAY_COUNT * DAY_MS;
  if (isRecent && random.getBoolean(isInParis ? 0.58 : 0.2)) {
    return {};
  }
  const isOwnCleanup = !isInParis || random.getBoolean(isRecent ? 0.1 : 0.8);
  const delayMs = random.getNumber(0.1, 0.9) * Math.min(ageMs, DAY_MS);
  return {
    cleaner: isOwnCleanup ? reporter : random.pickItem(PARIS_CLEANERS),
    cleanedAt: new Date(reportedAt.getTime() + delayMs),
  };
}

function pickPosition(random, center) {
  const maxMeters = random.pickItem([1000, 3000, 4800, 4800, 4800, 14_000]);
  return offsetPosition(
    center,
    random.getNumber(maxMeters / 3, maxMeters),
    random.getNumber(0, 360),
  );
}

/** Plans twelve months of reports in Paris and in cities on five continents. */
export function planReports(now) {
  const random = createRandom(2);
  const latestMs = now - MIN_AGE_MS;
  const recentMs = now - RECENT_DAY_COUNT * DAY_MS;
  const submissions = [
    ...pickCitizenTimes(random, latestMs).map(reportedAt => ({
      reporter: citizen,
      center: DEMO_POSITION,
      reportedAt,
    })),
    ...ACTIVITY.flatMap(([reporter, center, recentCount, olderCount]) =>
      [
        ...pickTimes(random, recentCount, recentMs, latestMs),
        ...pickTimes(random, olderCount, now - 330 * DAY_MS, recentMs),
      ].map(reportedAt => ({reporter, center, reportedAt})),
    ),
  ];
  return submissions.map((submission, index) => ({
    id: createReportId(FIRST_SERIAL_NUMBER + index),
    reporter: submission.reporter,
    reportedAt: submission.reportedAt,
    scene: random.pickItem(Object.values(DEMO_SCENES)),
    position: pickPosition(random, submission.center),
    ...planCleanup(random, submission, now),
  }));
}
