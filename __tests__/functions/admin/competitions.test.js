import {
  getRelativeDayId,
  readAuditActions,
  readAuditLog,
  storeCompetition,
} from '../../support/admin';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {createReport} from '../../support/reports';
import {createAdmin} from '../../support/users';

let admin;

beforeEach(async () => {
  await resetEmulators();
  admin = await createAdmin();
});

function saveCompetition(startDayOffset, endDayOffset, overrides) {
  return admin.call('saveCompetition', {
    competitionId: 'spring',
    title: 'Spring Sweep',
    startDate: getRelativeDayId(startDayOffset),
    endDate: getRelativeDayId(endDayOffset),
    ...overrides,
  });
}

test('stores inclusive days as [startAt, endAt) and blank text as null', async () => {
  await saveCompetition(2, 4, {rules: ' ', prizes: 'A bike'});

  const {startAt, endAt, ...texts} = await readDocument('competitions/spring');
  expect(startAt.toDate()).toEqual(new Date(getRelativeDayId(2)));
  expect(endAt.toDate()).toEqual(new Date(getRelativeDayId(5)));
  expect(texts).toEqual({title: 'Spring Sweep', rules: null, prizes: 'A bike'});
});

test('logs a creation and an edit', async () => {
  await saveCompetition(2, 4);
  await saveCompetition(3, 6, {title: 'May Sweep'});

  expect(await readAuditLog()).toMatchObject([
    {action: 'competitionCreated', details: {name: 'Spring Sweep'}},
    {action: 'competitionUpdated', details: {name: 'May Sweep'}},
  ]);
});

test('logs a replayed creation once', async () => {
  await saveCompetition(0, 4);
  await saveCompetition(0, 4);

  expect(await readAuditActions()).toEqual(['competitionCreated']);
});

test('starts a competition for today at once, without earlier points', async () => {
  const earlierReport = await createReport(admin);
  await saveCompetition(0, 4);
  await createReport(admin);

  const {createdAt} = await readDocument(`reports/${earlierReport.id}`);
  const {startAt} = await readDocument('competitions/spring');
  expect(startAt.toMillis()).toBeGreaterThan(createdAt.toMillis());
  expect(
    await readCollection('rankings/competition-spring/entries'),
  ).toMatchObject([{locatorPoints: 1}]);
});

test('refuses a new competition that starts in the past', async () => {
  await expect(saveCompetition(-1, 4)).rejects.toMatchObject({
    details: {reason: 'date-in-past', field: 'startDate'},
  });
});

test.each([
  ['the start of an active competition', [-3, 5], [1, 5], 'startDate'],
  [
    'the end of an active competition into the past',
    [-3, 5],
    [-3, -1],
    'endDate',
  ],
  ['the end of an ended competition', [-9, -2], [-9, 5], 'endDate'],
])('refuses to move %s', async (_, storedOffsets, dayOffsets, field) => {
  const competitionId = await storeCompetition(...storedOffsets);

  await expect(
    saveCompetition(...dayOffsets, {competitionId}),
  ).rejects.toMatchObject({
    details: {reason: 'date-in-past', field},
  });
});

test('extends an active competition', async () => {
  const competitionId = await storeCompetition(-3, 5);

  await saveCompetition(-3, 9, {competitionId});

  const {endAt} = await readDocument(`competitions/${competitionId}`);
  expect(endAt.toDate()).toEqual(new Date(getRelativeDayId(10)));
});

test('edits the text of an ended competition', async () => {
  const competitionId = await storeCompetition(-9, -2);

  await saveCompetition(-9, -2, {competitionId, prizes: 'A kayak trip'});

  expect(await readDocument(`competitions/${competitionId}`)).toMatchObject({
    prizes: 'A kayak trip',
  });
});

test.each([
  [5, 10],
  [20, 25],
  [12, 14],
  [5, 25],
])(
  'refuses days %i to %i beside a competition on days 10 to 20',
  async (startDayOffset, endDayOffset) => {
    await storeCompetition(10, 20, 'City Sweep');

    await expect(
      saveCompetition(startDayOffset, endDayOffset),
    ).rejects.toMatchObject({
      details: {reason: 'competition-overlap', title: 'City Sweep'},
    });
  },
);

test('accepts a competition that exactly fills a gap', async () => {
  await storeCompetition(1, 4);
  await storeCompetition(10, 20);

  await saveCompetition(5, 9);

  expect(await readCollection('competitions')).toHaveLength(3);
});

test('deletes an upcoming competition, and logs a replay once', async () => {
  const competitionId = await storeCompetition(2, 4);

  await admin.call('deleteCompetition', {competitionId});
  await admin.call('deleteCompetition', {competitionId});

  expect(await readCollection('competitions')).toEqual([]);
  expect(await readAuditActions()).toEqual(['competitionDeleted']);
});

test('refuses to delete a competition that has started', async () => {
  const competitionId = await storeCompetition(-1, 4);

  await expect(
    admin.call('deleteCompetition', {competitionId}),
  ).rejects.toMatchObject({
    details: {reason: 'competition-started'},
  });
});
