import {firestore} from '../../../functions/src/core/firebase';
import {handleRemoveReport} from '../../../functions/src/reports/removeReport';
import {findCounterDifferences} from '../../../functions/src/statistics/findCounterDifferences';
import {repairCounters} from '../../../functions/src/statistics/repairCounters';
import {readGlobalCounts} from '../../support/counters';
import {readDocument, resetEmulators} from '../../support/emulators';
import {cleanReport, createReport} from '../../support/reports';
import {createUser} from '../../support/users';

const APRIL = new Date('2026-04-30T12:00:00Z');
const MAY = new Date('2026-05-01T12:00:00Z');

let user;

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
});

async function readLocatorPoints(periodId) {
  const entry = await readDocument(`rankings/${periodId}/entries/${user.id}`);
  return entry.locatorPoints;
}

test('a plastic and glass report adds 1 to the totals and 1 to each category', async () => {
  await createReport(user, {categoryIds: ['plastic', 'glass']});

  const counts = {registeredCount: 1, cleanedCount: 0};
  expect(await readGlobalCounts()).toEqual({
    ...counts,
    categories: {plastic: counts, glass: counts},
    countries: {FR: counts},
  });
});

test('a report on the open sea counts under the unknown country', async () => {
  await cleanReport(user, await createReport(user, {lat: 30, lon: -30}));

  expect((await readGlobalCounts()).countries).toEqual({
    unknown: {registeredCount: 1, cleanedCount: 1},
  });
});

test("removing last month's report changes last month's ranking only", async () => {
  const {id: reportId} = await createReport(user, {now: APRIL});
  await createReport(user, {now: MAY});

  await handleRemoveReport({caller: user, input: {reportId}, now: MAY});

  expect(await readLocatorPoints('month-2026-04')).toBe(0);
  expect(await readLocatorPoints('month-2026-05')).toBe(1);
});

test('making a category hazardous does not change what a removal reverses', async () => {
  const report = await createReport(user);
  await firestore.doc('categories/plastic').update({hazardous: true});

  await user.call('removeReport', {reportId: report.id});

  expect(await readLocatorPoints('allTime')).toBe(0);
  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    locatorPoints: 0,
  });
});

describe('the recount', () => {
  beforeEach(() => createReport(user, {now: MAY}));

  test.each(['globalCounts', 'dailyCounts', 'monthlyCounts', 'entries'])(
    'restores a deleted document of %s',
    async collectionId => {
      const {docs} = await firestore.collectionGroup(collectionId).get();
      await docs[0].ref.delete();

      await repairCounters(await findCounterDifferences());

      expect(await readDocument(docs[0].ref.path)).toBeDefined();
      expect(await findCounterDifferences()).toEqual([]);
    },
  );

  test('deletes the ranking entry of a user who does not exist', async () => {
    const entryPath = 'rankings/allTime/entries/deleted';
    await firestore.doc(entryPath).set({userId: 'deleted', cleanerPoints: 9});

    await repairCounters(await findCounterDifferences());

    expect(await readDocument(entryPath)).toBeUndefined();
  });

  test('keeps a report that arrives between the recount and the repair', async () => {
    await firestore.doc(`users/${user.id}`).update({locatorPoints: 40});
    const differences = await findCounterDifferences();
    await createReport(user, {now: MAY});

    await repairCounters(differences);

    expect(await readDocument(`users/${user.id}`)).toMatchObject({
      locatorPoints: 2,
    });
  });
});
