import {MAX_IMPORT_ROW_COUNT} from '@tidypin/domain';
import iconv from 'iconv-lite';
import {convertRows} from '../../../functions/src/binImports/mapping/convertRows';
import {describeTable} from '../../../functions/src/binImports/mapping/describeTable';
import {readBinFile} from '../../../functions/src/binImports/readBinFile';
import {DEFAULT_CATEGORIES} from '../../../functions/src/categories/defaultCategories';
import {
  EDINBURGH_BBOX,
  encodeBase64,
  generateBinCsv,
} from '../../support/binFiles';

const categories = DEFAULT_CATEGORIES.map(category => ({
  ...category,
  id: category.key,
}));

const CLEAN_CSV = `name,type,latitude,longitude
Café on Leith pier,Glass,55.95,-3.19
St John’s Road,Paper Bank,55.96,-3.2`;
const SEMICOLON_CSV = CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',');

const EXPECTED_BINS = [
  {
    lat: 55.95,
    lon: -3.19,
    categoryIds: ['glass'],
    note: 'Café on Leith pier',
  },
  {
    lat: 55.96,
    lon: -3.2,
    categoryIds: ['paper'],
    note: 'St John’s Road',
  },
];

function createGeoJson(features) {
  return JSON.stringify({type: 'FeatureCollection', features});
}

const CLEAN_GEOJSON = createGeoJson(
  EXPECTED_BINS.map(({lat, lon, note}, index) => ({
    properties: {name: note, type: ['Glass', 'Paper Bank'][index]},
    geometry: {type: 'Point', coordinates: [lon, lat]},
  })),
);

async function convertFile(content, mappingOverrides) {
  const table = await readBinFile(encodeBase64(content));
  const {suggestedMapping} = describeTable(table, {
    territoryBBox: EDINBURGH_BBOX,
    categories,
  });
  return convertRows(
    table.rows,
    {...suggestedMapping, ...mappingOverrides},
    EDINBURGH_BBOX,
  );
}

async function listRowKeys(content, mappingOverrides) {
  const {bins} = await convertFile(content, mappingOverrides);
  return bins.map(bin => bin.rowKey).sort();
}

test.each([
  ['a clean layout', CLEAN_CSV],
  ['semicolons and decimal commas', SEMICOLON_CSV],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['spaces after the commas', CLEAN_CSV.replaceAll(',', ', ')],
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['Windows-1252 text', iconv.encode(CLEAN_CSV, 'windows-1252')],
  ['UTF-16 text', iconv.encode(CLEAN_CSV, 'utf-16')],
  ['a stray NUL', CLEAN_CSV.replace('pier', 'pier\0')],
  ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
  ['an upper-case header', CLEAN_CSV.replace(/.*/, line => line.toUpperCase())],
  ['upper-case values', CLEAN_CSV.replace('Glass', 'GLASS')],
  ['empty rows', `\n${CLEAN_CSV.replaceAll('\n', '\n,,,\n\n')}\n\n`],
  ['a title row', `Bins with latitude and longitude,,,\n\n${CLEAN_CSV}`],
  ['a title row and decimal commas', `Bins, Edinburgh, 2026\n${SEMICOLON_CSV}`],
  ['a sep= line', `sep=;\n${SEMICOLON_CSV}`],
  ['unknown coordinate names', CLEAN_CSV.replace('latitude,longitude', 'a,b')],
  ['swapped x and y', CLEAN_CSV.replace('latitude,longitude', 'x,y')],
  [
    'one "lat, lon" column',
    CLEAN_CSV.replace(/,([^,\n]+),([^,\n]+)$/gm, ',"$1, $2"'),
  ],
  [
    'one "lon, lat" column',
    CLEAN_CSV.replace(/,([^,\n]+),([^,\n]+)$/gm, ',"$2, $1"'),
  ],
  ['GeoJSON', CLEAN_GEOJSON],
])('reads a file with %s', async (_, content) => {
  expect(await convertFile(content)).toMatchObject({
    bins: EXPECTED_BINS,
    rejectedRows: [],
  });
});

test('keeps the first row of a file without a header', async () => {
  const {bins} = await convertFile('55.95,-3.19\n55.96,-3.2', {
    categoryIds: ['glass'],
  });

  expect(bins).toMatchObject([{lat: 55.95}, {lat: 55.96}]);
});

test.each([
  ['positionMissing', 'Park,Glass,,-3.2', '-3.2'],
  ['positionUnreadable', 'Park,Glass,n/a,-3.2', 'n/a; -3.2'],
  ['notDegrees', 'Park,Glass,673000,325000', '673000; 325000'],
  ['outsideTerritory', 'Park,Glass,49.7668,-7.5572', '49.7668; -7.5572'],
  ['categoryMissing', 'Park,Textiles,55.95,-3.2', 'Textiles'],
])('rejects a row with the cause %s', async (cause, line, value) => {
  const {rejectedRows} = await convertFile(`${CLEAN_CSV}\n\n${line}`);

  expect(rejectedRows).toEqual([{rowNumber: 5, cause, value, note: 'Park'}]);
});

test('rejects the features that are not a single point', async () => {
  const point = [-3.2, 55.95];
  const content = createGeoJson([
    {geometry: {type: 'MultiPoint', coordinates: [point]}},
    {geometry: {type: 'LineString', coordinates: [point, point]}},
    null,
  ]);

  const {rejectedRows} = await convertFile(content, {categoryIds: ['glass']});

  expect(rejectedRows).toMatchObject([
    {rowNumber: 2, cause: 'notPoint'},
    {rowNumber: 3, cause: 'positionMissing'},
  ]);
});

test.each([
  ['import-file-empty', ''],
  ['import-file-empty', 'name,latitude,longitude\n'],
  [
    'import-format-unsupported',
    'PK\u0003\u0004\u0014\u0000[Content_Types].xml',
  ],
  ['import-format-unsupported', '<?xml version="1.0"?><kml></kml>'],
  ['import-geojson-invalid', '{"type": "FeatureCollection", "features": ['],
  ['import-geojson-invalid', '[{"lat": 55.95, "lon": -3.19}]'],
  ['import-geojson-invalid', `// Exported bins\n${CLEAN_GEOJSON}`],
  ['import-position-missing', 'id,address,postcode\n1,High Street 12,4051'],
  [
    'import-position-projected',
    'name,easting,northing\nPark,325000,673000\nPier,0,0',
  ],
  [
    'import-position-projected',
    'name,geometry\nPark,POINT Z (2682863.8 1246295.9 0)',
  ],
  ['import-too-many-columns', `${'a,'.repeat(200)}55.95,-3.19`],
])('refuses a file with the reason %s', async (reason, content) => {
  await expect(convertFile(content)).rejects.toMatchObject({details: {reason}});
});

test('names the row of an unbalanced quote', async () => {
  await expect(
    convertFile(CLEAN_CSV.replace('Café', '"Café')),
  ).rejects.toMatchObject({
    details: {reason: 'import-quote-unbalanced', rowNumber: 2},
  });
});

test('accepts a file at the row limit', async () => {
  const {rows} = await readBinFile(
    encodeBase64(generateBinCsv(MAX_IMPORT_ROW_COUNT)),
  );

  expect(rows).toHaveLength(MAX_IMPORT_ROW_COUNT);
});

test('refuses a file one row over the row limit', async () => {
  await expect(
    convertFile(generateBinCsv(MAX_IMPORT_ROW_COUNT + 1)),
  ).rejects.toMatchObject({
    details: {reason: 'import-too-many-rows'},
  });
});

test('shortens a long note and counts it', async () => {
  const result = await convertFile(
    `${CLEAN_CSV}\n${'a'.repeat(201)},Glass,55.95,-3.2`,
  );

  expect(result.bins[2].note).toBe(`${'a'.repeat(199)}…`);
  expect(result.shortenedNoteCount).toBe(1);
});

test('gives identical rows distinct keys', async () => {
  const rowKeys = await listRowKeys(
    'type,lat,lon\nGlass,55.95,-3.2\nGlass,55.95,-3.2',
  );

  expect(new Set(rowKeys).size).toBe(2);
});

test.each([
  ['the file format', CLEAN_GEOJSON, {}],
  ['the row order', CLEAN_CSV.replace(/\n(.*)\n(.*)/, '\n$2\n$1'), {}],
  [
    'the mapping',
    CLEAN_CSV,
    {noteColumns: [], categoryColumn: null, categoryIds: ['metal']},
  ],
])(
  'derives row keys that do not depend on %s',
  async (_, content, mappingOverrides) => {
    expect(await listRowKeys(content, mappingOverrides)).toEqual(
      await listRowKeys(CLEAN_CSV),
    );
  },
);
