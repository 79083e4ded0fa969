import Papa from 'papaparse';
import {resetEmulators} from '../../support/emulators';
import {createOrganisationMember} from '../../support/organisations';
import {buildReport, storeReports} from '../../support/territoryReports';

const PAGE_SIZE = 3;
const FORMATS = ['csv', 'geojson'];

let member;

beforeEach(async () => {
  await resetEmulators();
  member = await createOrganisationMember();
});

async function exportFile(format) {
  let text = '';
  let cursor = null;
  do {
    const page = await member.call('exportTerritoryReports', {
      startDate: '2026-06-01',
      endDate: '2026-06-30',
      format,
      cursor,
      pageSize: PAGE_SIZE,
    });
    text += page.text;
    cursor = page.nextCursor;
  } while (cursor);
  return text;
}

async function exportRows(format) {
  const text = await exportFile(format);
  return format === 'csv'
    ? Papa.parse(text, {header: true, skipEmptyLines: true}).data
    : JSON.parse(text).features.map(feature => feature.properties);
}

test.each([0, PAGE_SIZE, PAGE_SIZE + 1])(
  'exports each of %d reports once in both formats',
  async count => {
    const reports = Array.from({length: count}, () => buildReport());
    await storeReports(reports);

    for (const format of FORMATS) {
      const rows = await exportRows(format);
      expect(rows.map(row => row.id)).toEqual(
        reports.map(report => report.clientId).sort(),
      );
    }
  },
);

test('exports the last day and nothing after it or outside', async () => {
  await storeReports([
    buildReport({
      comment: 'last',
      status: 'cleaned',
      createdAt: new Date('2026-06-30T23:59:59.999Z'),
    }),
    buildReport({comment: 'after', createdAt: new Date('2026-07-01')}),
    buildReport({comment: 'outside', lat: 48.9001}),
  ]);

  expect(await exportRows('csv')).toMatchObject([{comment: 'last'}]);
});

test.each(FORMATS)('puts no user id in a %s file', async format => {
  await storeReports([
    buildReport({reporterId: member.id, cleanerId: member.id, comment: 'Jars'}),
  ]);

  const text = await exportFile(format);

  expect(text).toContain('Jars');
  expect(text).not.toContain(member.id);
});

test('keeps formulae in comments as text in a CSV file', async () => {
  const cellsByComment = {
    '=1+1': "'=1+1",
    '+33 1 23': "'+33 1 23",
    '-2+3': "'-2+3",
    '@SUM(A1)': "'@SUM(A1)",
    '\t=1+1': "'\t=1+1",
    '=1+1\nsecond line': "'=1+1\nsecond line",
    'cans;=1+1': "cans;'=1+1",
  };
  await storeReports(
    Object.keys(cellsByComment).map((comment, index) =>
      buildReport({comment, createdAt: new Date(Date.UTC(2026, 5, index + 1))}),
    ),
  );

  const rows = await exportRows('csv');

  expect(rows.map(row => row.comment)).toEqual(Object.values(cellsByComment));
});

test.each(FORMATS)(
  'preserves quotes, commas, line breaks and Unicode in %s',
  async format => {
    const comment = 'A "sofa", près du quai\n沙发 🛋';
    await storeReports([buildReport({comment})]);

    expect(await exportRows(format)).toMatchObject([{comment}]);
  },
);

test('keeps negative coordinates numeric in a CSV file', async () => {
  member = await createOrganisationMember({
    territoryBBox: [-47, -24, -46, -23],
  });
  await storeReports([buildReport({lat: -23.55, lon: -46.63})]);

  expect(await exportFile('csv')).toContain(',-23.55,-46.63,');
});

test('writes GeoJSON coordinates as longitude, latitude', async () => {
  await storeReports([buildReport({lat: 48.86, lon: 2.35})]);

  const {features} = JSON.parse(await exportFile('geojson'));

  expect(features[0].geometry).toEqual({
    type: 'Point',
    coordinates: [2.35, 48.86],
  });
});

test.each([
  ['format', 'xlsx'],
  ['endDate', '2026-05-31'],
  ['cursor', {id: 'a'}],
  ['pageSize', 1001],
  ['orgId', 'another'],
])('refuses %s = %j', async (field, value) => {
  const request = member.call('exportTerritoryReports', {
    startDate: '2026-06-01',
    endDate: '2026-06-30',
    format: 'csv',
    [field]: value,
  });

  await expect(request).rejects.toMatchObject({
    code: 'invalid-argument',
    details: {field},
  });
});
