import {createRandom} from '../../../dev/seed/createRandom';
import {resetEmulators} from '../../support/emulators';
import {createOrganisationMember} from '../../support/organisations';
import {createReport} from '../../support/reports';
import {
  buildRandomReports,
  buildReport,
  computeExpectedStats,
  storeReports,
} from '../../support/territoryReports';

const DATE_RANGE = {startDate: '2026-02-01', endDate: '2026-11-30'};

beforeEach(resetEmulators);

test.each([
  ['a city', [2.31, 48.83, 2.42, 48.9], [2.29, 48.82, 2.44, 48.91]],
  [
    'a box across the antimeridian',
    [177, -19, -178, -16],
    [176, -19.5, 183, -15.5],
  ],
  [
    'six cells across the antimeridian',
    [172, -23, -172, -12],
    [170, -24, 190, -11],
  ],
  ['a box around 0, 0', [-1, -1, 1, 1], [-1.3, -1.3, 1.3, 1.3]],
  ['half the world', [-100, -60, 100, 60], [-130, -80, 130, 80]],
])('equals brute force for %s', async (_, territoryBBox, reportBox) => {
  const reports = buildRandomReports(createRandom(7), 40, reportBox);
  await storeReports(reports);
  const member = await createOrganisationMember({territoryBBox});

  const stats = await member.call('getTerritoryStats', DATE_RANGE);

  expect(stats.registeredCount).toBeGreaterThan(10);
  expect(stats).toEqual(
    computeExpectedStats(reports, territoryBBox, DATE_RANGE),
  );
});

test('includes reports on the edges of the territory', async () => {
  await storeReports([
    buildReport({lat: 45, lon: 0}),
    buildReport({lat: 46, lon: 1}),
    buildReport({lat: 46.00001, lon: 1}),
  ]);
  const member = await createOrganisationMember({
    territoryBBox: [0, 45, 1, 46],
  });

  const stats = await member.call('getTerritoryStats', DATE_RANGE);

  expect(stats.registeredCount).toBe(2);
});

test('includes the whole of the first and last days', async () => {
  await storeReports(
    [
      '2026-01-31T23:59:59.999Z',
      '2026-02-01T00:00:00.000Z',
      '2026-11-30T23:59:59.999Z',
      '2026-12-01T00:00:00.000Z',
    ].map(time => buildReport({createdAt: new Date(time)})),
  );
  const member = await createOrganisationMember();

  const stats = await member.call('getTerritoryStats', DATE_RANGE);

  expect(stats.registeredCount).toBe(2);
});

test('counts a submitted report once in the totals and once in each category', async () => {
  const member = await createOrganisationMember();
  await createReport(member, {
    categoryIds: ['glass', 'paper'],
    now: new Date('2026-06-01'),
  });
  const counts = {registeredCount: 1, cleanedCount: 0, uncleanedCount: 1};

  expect(await member.call('getTerritoryStats', DATE_RANGE)).toEqual({
    ...counts,
    countsByCategory: {glass: counts, paper: counts},
  });
});

test('counts a removed report nowhere', async () => {
  const member = await createOrganisationMember();
  const report = await createReport(member, {now: new Date('2026-06-01')});
  await member.call('removeReport', {reportId: report.id});

  expect(await member.call('getTerritoryStats', DATE_RANGE)).toEqual({
    registeredCount: 0,
    cleanedCount: 0,
    uncleanedCount: 0,
    countsByCategory: {},
  });
});

test.each([
  ['startDate', '2026-02-30'],
  ['startDate', '01/02/2026'],
  ['startDate', '0000-01-01'],
  ['endDate', '2026-01-31'],
  ['orgId', 'another'],
])('refuses %s = %j', async (field, value) => {
  const member = await createOrganisationMember();

  await expect(
    member.call('getTerritoryStats', {...DATE_RANGE, [field]: value}),
  ).rejects.toMatchObject({
    code: 'invalid-argument',
    details: {field},
  });
});
