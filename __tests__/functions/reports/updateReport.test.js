import {readDocument, resetEmulators} from '../../support/emulators';
import {cleanReport, createReport} from '../../support/reports';
import {createUser} from '../../support/users';

let reporter;
let otherUser;
let report;

beforeEach(async () => {
  await resetEmulators();
  [reporter, otherUser] = await Promise.all([createUser(), createUser()]);
  report = await createReport(reporter, {comment: 'By the bench'});
});

function updateReport(user, fields) {
  return user.call('updateReport', {reportId: report.id, ...fields});
}

function readReport() {
  return readDocument(`reports/${report.id}`);
}

test.each([
  ['Under the tree', 'Under the tree'],
  ['  ', null],
  [null, null],
])('stores comment %j as %j', async (comment, expected) => {
  await updateReport(reporter, {comment});

  expect(await readReport()).toMatchObject({
    comment: expected,
    reporterId: reporter.id,
  });
});

test('hides the name and keeps the comment and the points', async () => {
  await updateReport(reporter, {isNameHidden: true});

  expect(await readReport()).toMatchObject({
    comment: 'By the bench',
    reporterId: null,
  });
  expect(await readDocument(`users/${reporter.id}`)).toMatchObject({
    locatorPoints: 1,
  });
});

test('shows a hidden name again', async () => {
  await updateReport(reporter, {isNameHidden: true});

  await updateReport(reporter, {isNameHidden: false});

  expect(await readReport()).toMatchObject({reporterId: reporter.id});
});

test('refuses a user who has no contribution', async () => {
  const request = updateReport(otherUser, {isNameHidden: true});

  await expect(request).rejects.toMatchObject({
    details: {reason: 'not-report-owner'},
  });
});

describe('after a cleanup', () => {
  beforeEach(() => cleanReport(otherUser, report));

  test('refuses a new comment', async () => {
    const request = updateReport(reporter, {comment: 'Gone'});

    await expect(request).rejects.toMatchObject({
      details: {reason: 'already-cleaned'},
    });
  });

  test('accepts the unchanged comment with a name change', async () => {
    await updateReport(reporter, {comment: 'By the bench', isNameHidden: true});

    expect(await readReport()).toMatchObject({
      reporterId: null,
      cleanerId: otherUser.id,
    });
  });

  test('lets the cleaner hide only their own name', async () => {
    await updateReport(otherUser, {isNameHidden: true});

    expect(await readReport()).toMatchObject({
      reporterId: reporter.id,
      cleanerId: null,
    });
  });

  test('refuses a comment from the cleaner', async () => {
    const request = updateReport(otherUser, {comment: 'Gone'});

    await expect(request).rejects.toMatchObject({
      details: {reason: 'not-report-owner'},
    });
  });
});
