import {firestore} from '../../../functions/src/core/firebase';
import {resetEmulators} from '../../support/emulators';
import {createOrganisationMember} from '../../support/organisations';
import {createReport} from '../../support/reports';
import {buildReport, storeReports} from '../../support/territoryReports';

beforeEach(resetEmulators);

async function listComments(member) {
  const {items} = await member.call('getWorkList');
  return items.map(report => report.comment);
}

test('lists hazardous reports first, then the oldest', async () => {
  const member = await createOrganisationMember();
  for (const [comment, categoryId, date] of [
    ['old', 'paper', '2026-06-01'],
    ['old hazardous', 'hazardous', '2026-06-02'],
    ['new', 'paper', '2026-06-03'],
    ['new hazardous', 'hazardous', '2026-06-04'],
  ]) {
    await createReport(member, {
      comment,
      categoryIds: [categoryId],
      now: new Date(date),
    });
  }

  expect(await listComments(member)).toEqual([
    'old hazardous',
    'new hazardous',
    'old',
    'new',
  ]);
});

test('leaves out cleaned reports', async () => {
  await storeReports([buildReport({status: 'cleaned'})]);

  expect(await listComments(await createOrganisationMember())).toEqual([]);
});

test('lists both sides of the antimeridian and nothing outside', async () => {
  await storeReports(
    [179, -179, 176.9, -177.9].map(lon =>
      buildReport({lat: -17, lon, comment: String(lon)}),
    ),
  );
  const member = await createOrganisationMember({
    territoryBBox: [177, -19, -178, -16],
  });

  expect(await listComments(member)).toEqual(['-179', '179']);
});

test("pages through tied reports after the cursor's report is removed", async () => {
  const reports = Array.from({length: 25}, () => buildReport());
  await storeReports(reports);
  const member = await createOrganisationMember();
  const firstPage = await member.call('getWorkList');
  await firestore
    .doc(`reports/${firstPage.nextCursor.id}`)
    .set({status: 'removed'});

  const lastPage = await member.call('getWorkList', {
    cursor: firstPage.nextCursor,
  });

  expect(
    [...firstPage.items, ...lastPage.items].map(report => report.id),
  ).toEqual(reports.map(report => report.clientId).sort());
  expect(lastPage.nextCursor).toBeNull();
});

test.each([
  ['cursor', 'page-2'],
  [
    'cursor',
    {
      id: 'a/b',
      isHazardous: false,
      createdAt: '2026-06-01T00:00:00Z',
      lat: 0,
      lon: 0,
    },
  ],
  ['orgId', 'another'],
])('refuses %s = %j', async (field, value) => {
  const member = await createOrganisationMember();

  await expect(
    member.call('getWorkList', {[field]: value}),
  ).rejects.toMatchObject({code: 'invalid-argument', details: {field}});
});
