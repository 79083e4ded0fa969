import {readDocument, resetEmulators} from '../../support/emulators';
import {cleanReport, createReport, offsetPosition} from '../../support/reports';
import {createUser} from '../../support/users';

let reporter;
let cleaner;

beforeEach(async () => {
  await resetEmulators();
  [reporter, cleaner] = await Promise.all([createUser(), createUser()]);
});

test('stores the status, the cleaner and the photo', async () => {
  const report = await createReport(reporter);

  await cleanReport(cleaner, report, {cleanPhotoUrl: 'file:///after.jpg'});

  expect(await readDocument(`reports/${report.id}`)).toMatchObject({
    status: 'cleaned',
    reporterId: reporter.id,
    cleanerId: cleaner.id,
    cleanPhotoUrl: 'file:///after.jpg',
  });
});

test.each([
  {categoryId: 'plastic', isReporter: false, points: 2},
  {categoryId: 'plastic', isReporter: true, points: 1},
  {categoryId: 'hazardous', isReporter: false, points: 4},
  {categoryId: 'hazardous', isReporter: true, points: 2},
])(
  'awards $points cleaner points for $categoryId when isReporter is $isReporter',
  async ({categoryId, isReporter, points}) => {
    const report = await createReport(reporter, {categoryIds: [categoryId]});
    const user = isReporter ? reporter : cleaner;

    expect(await cleanReport(user, report)).toEqual({awardedPoints: points});
    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      cleanerPoints: points,
      cleanedCount: 1,
    });
  },
);

test('updates the contribution and the open count of a hidden reporter', async () => {
  const report = await createReport(reporter, {isNameHidden: true});

  await cleanReport(cleaner, report);

  expect(
    await readDocument(`contributions/${reporter.id}_${report.id}`),
  ).toMatchObject({status: 'cleaned', isCleaner: false});
  expect(await readDocument(`users/${reporter.id}`)).toMatchObject({
    registeredCount: 1,
    cleanedCount: 0,
    uncleanedCount: 0,
  });
});

test('accepts a cleanup 199.9 m from the report', async () => {
  const report = await createReport(reporter);

  const request = cleanReport(cleaner, report, offsetPosition(report, 199.9));

  await expect(request).resolves.toEqual({awardedPoints: 2});
});

test.each([
  [200.1, 200],
  [500, 500],
])('refuses the reporter %d m away too', async (meters, distanceMeters) => {
  const report = await createReport(reporter);

  const request = cleanReport(reporter, report, offsetPosition(report, meters));

  await expect(request).rejects.toMatchObject({
    details: {reason: 'distance-exceeded', distanceMeters},
  });
});

test('requires a photo from anyone but the reporter', async () => {
  const report = await createReport(reporter);

  const request = cleanReport(cleaner, report, {cleanPhotoUrl: undefined});

  await expect(request).rejects.toMatchObject({
    details: {reason: 'clean-photo-required'},
  });
});

test('requires no photo from the reporter', async () => {
  const report = await createReport(reporter, {isNameHidden: true});

  const request = cleanReport(reporter, report, {cleanPhotoUrl: undefined});

  await expect(request).resolves.toEqual({awardedPoints: 1});
});

test('returns the first result on a replay and awards nothing more', async () => {
  const report = await createReport(reporter);
  await cleanReport(cleaner, report);

  expect(await cleanReport(cleaner, report)).toEqual({awardedPoints: 2});
  expect(await readDocument(`users/${cleaner.id}`)).toMatchObject({
    cleanerPoints: 2,
  });
});

test('refuses a second cleaner', async () => {
  const report = await createReport(reporter);
  await cleanReport(cleaner, report);

  await expect(cleanReport(reporter, report)).rejects.toMatchObject({
    details: {reason: 'already-cleaned'},
  });
});

test('refuses a removed report', async () => {
  const report = await createReport(reporter);
  await reporter.call('removeReport', {reportId: report.id});

  await expect(cleanReport(cleaner, report)).rejects.toMatchObject({
    details: {reason: 'report-removed'},
  });
});

test('refuses an unknown report', async () => {
  const request = cleanReport(cleaner, {id: 'unknown', lat: 0, lon: 0});

  await expect(request).rejects.toMatchObject({
    details: {reason: 'report-not-found'},
  });
});

test('stores no id of a cleaner who hides their name', async () => {
  const report = await createReport(reporter);

  await cleanReport(cleaner, report, {isNameHidden: true});

  expect(await readDocument(`reports/${report.id}`)).toMatchObject({
    reporterId: reporter.id,
    cleanerId: null,
  });
});

test('keeps a hidden name hidden in an own cleanup', async () => {
  const report = await createReport(reporter, {isNameHidden: true});

  await cleanReport(reporter, report, {isNameHidden: false});

  expect(await readDocument(`reports/${report.id}`)).toMatchObject({
    reporterId: null,
    cleanerId: null,
  });
});
