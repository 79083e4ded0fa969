import {DAY_MS} from '@tidypin/domain';
import {firestore} from '../../../functions/src/core/firebase';
import {syncUserRankings} from '../../../functions/src/rankings/syncUserRankings';
import {readDocument, resetEmulators} from '../../support/emulators';
import {createReport} from '../../support/reports';
import {callFunction, createUser} from '../../support/users';
import {waitUntil} from '../../support/waitUntil';
import {writeDocuments} from '../../support/writeDocuments';

const INPUT = {rankingType: 'locator', period: 'allTime'};
const EMPTY_RANKINGS = {entries: [], currentUserEntry: null};

let user;

beforeEach(async () => {
  await resetEmulators();
  user = await createUser({displayName: 'Maya K.'});
});

function getRankings(overrides) {
  return user.call('getRankings', {...INPUT, ...overrides});
}

function createEntries(pointsList) {
  return writeDocuments(
    pointsList.map((locatorPoints, index) => [
      `rankings/allTime/entries/user${index}`,
      {displayName: `User ${index}`, locatorPoints},
    ]),
  );
}

function addDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS);
}

function createCompetition(id, startDayOffset, endDayOffset) {
  return firestore
    .doc(`competitions/${id}`)
    .set({startAt: addDays(startDayOffset), endAt: addDays(endDayOffset)});
}

async function setSuspension(isSuspended) {
  await firestore.doc(`users/${user.id}`).update({isSuspended});
  await syncUserRankings(user.id);
}

test('gives equal points the same rank', async () => {
  await createEntries([5, 9, 3, 5]);

  const {entries} = await getRankings();

  expect(entries.map(entry => entry.points)).toEqual([9, 5, 5, 3]);
  expect(entries.map(entry => entry.rank)).toEqual([1, 2, 2, 4]);
});

test('returns 100 entries and the tied rank of a caller below them', async () => {
  await createEntries([...Array(120).fill(2), 1, 1]);
  await createReport(user);

  const {entries, currentUserEntry} = await getRankings();

  expect(entries).toHaveLength(100);
  expect(currentUserEntry).toEqual({
    userId: user.id,
    displayName: 'Maya K.',
    points: 1,
    rank: 121,
  });
});

test('leaves zero points unranked', async () => {
  await createReport(user);

  expect(await getRankings({rankingType: 'cleaner'})).toEqual(EMPTY_RANKINGS);
});

test('is empty before the first competition starts', async () => {
  await createCompetition('upcoming', 1, 2);
  await createReport(user);

  expect(await getRankings({period: 'competition'})).toEqual(EMPTY_RANKINGS);
});

describe('with points in an ended competition', () => {
  beforeEach(async () => {
    await createCompetition('ended', -9, -7);
    await createReport(user, {now: addDays(-8)});
  });

  test('shows it while none is active', async () => {
    const {entries} = await getRankings({period: 'competition'});

    expect(entries).toHaveLength(1);
  });

  test('prefers the active one', async () => {
    await createCompetition('active', -1, 1);

    expect(await getRankings({period: 'competition'})).toEqual(EMPTY_RANKINGS);
  });

  test('shows it by competitionId', async () => {
    await createCompetition('active', -1, 1);

    const {entries} = await getRankings({
      period: 'competition',
      competitionId: 'ended',
    });

    expect(entries).toHaveLength(1);
  });
});

test('omits a suspended user', async () => {
  await createReport(user);

  await setSuspension(true);

  expect(await getRankings()).toEqual(EMPTY_RANKINGS);
});

test('restores the points of a reinstated user', async () => {
  await createReport(user, {categoryIds: ['hazardous']});
  await setSuspension(true);

  await setSuspension(false);

  expect((await getRankings()).entries).toMatchObject([{points: 2}]);
});

test('a new display name reaches the rankings, the public profile and the search', async () => {
  await createReport(user);

  await firestore.doc(`users/${user.id}`).update({displayName: 'Inês C.'});
  await waitUntil(async () => {
    const profile = await readDocument(`publicProfiles/${user.id}`);
    return profile.displayName === 'Inês C.';
  });

  expect((await getRankings()).entries).toMatchObject([
    {displayName: 'Inês C.'},
  ]);
  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    searchName: 'ines c.',
  });
});

test.each([
  ['rankingType', 'admin'],
  ['period', 'week'],
  ['competitionId', 'a/b'],
])('names a malformed %s', async (field, value) => {
  await expect(getRankings({[field]: value})).rejects.toMatchObject({
    code: 'invalid-argument',
    details: {field},
  });
});

test('refuses a signed-out caller', async () => {
  await expect(callFunction('getRankings', null, INPUT)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
