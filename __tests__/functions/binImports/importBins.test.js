import {randomUUID} from 'node:crypto';
import {getGeohash, MAX_IMPORT_FILE_BYTES} from '@tidypin/domain';
import {
  EDINBURGH_BBOX,
  encodeBase64,
  generateBinCsv,
} from '../../support/binFiles';
import {importBinFile, previewBinFile} from '../../support/binImports';
import {readCollection, resetEmulators} from '../../support/emulators';
import {
  createOrganisationMember,
  setOrganisationStatus,
} from '../../support/organisations';
import {createUser} from '../../support/users';

const FUNCTION_NAMES = [
  'inspectBinFile',
  'previewBinImport',
  'importBins',
  'undoBinImport',
];
const BIN = {
  rowKey: `${'a'.repeat(24)}-1`,
  lat: 55.95,
  lon: -3.19,
  categoryIds: ['glass'],
  note: '',
};

let member;

beforeEach(async () => {
  await resetEmulators();
  member = await createOrganisationMember({territoryBBox: EDINBURGH_BBOX});
});

function createBatch(overrides) {
  return {
    importId: randomUUID(),
    fileName: 'bins.csv',
    kind: 'bin',
    bins: [BIN],
    isLastBatch: false,
    ...overrides,
  };
}

function readImports() {
  return readCollection(`organisations/${member.orgId}/binImports`);
}

async function listRefusalReasons(user) {
  const results = await Promise.allSettled(
    FUNCTION_NAMES.map(name => user.call(name)),
  );
  return results.map(({reason: error}) => error?.details.reason);
}

test('stores a row as an active bin of the organisation', async () => {
  const importId = await importBinFile(
    member,
    'name,type,lat,lon\nAbbey Lane,Glass,55.95,-3.19',
  );

  expect(await readCollection('bins')).toEqual([
    {
      id: expect.any(String),
      orgId: member.orgId,
      kind: 'bin',
      categoryIds: ['glass'],
      lat: 55.95,
      lon: -3.19,
      geohash: getGeohash({lat: 55.95, lon: -3.19}),
      note: 'Abbey Lane',
      active: true,
      importId,
      createdAt: expect.anything(),
    },
  ]);
});

test('stores one bin for each of several identical rows', async () => {
  await importBinFile(member, `type,lat,lon${'\nGlass,55.95,-3.19'.repeat(3)}`);

  expect(await readCollection('bins')).toHaveLength(3);
  expect(await readImports()).toMatchObject([
    {status: 'completed', importedCount: 3},
  ]);
});

test('previews only the rows that no import has added', async () => {
  await importBinFile(member, generateBinCsv(2));

  expect(await previewBinFile(member, generateBinCsv(3))).toMatchObject({
    bins: [{note: 'Street 2, by the bus stop'}],
    existingCount: 2,
  });
});

test('stores and counts a batch once when it is sent twice at the same time', async () => {
  const batch = createBatch();

  await Promise.all([
    member.call('importBins', batch),
    member.call('importBins', batch),
  ]);

  expect(await readCollection('bins')).toHaveLength(1);
  expect(await readImports()).toMatchObject([
    {status: 'importing', importedCount: 1},
  ]);
});

test('keeps the bins of two organisations that import one file apart', async () => {
  const otherMember = await createOrganisationMember({
    territoryBBox: EDINBURGH_BBOX,
  });

  await importBinFile(member, generateBinCsv(1));
  await importBinFile(otherMember, generateBinCsv(1));

  expect(await readCollection('bins')).toHaveLength(2);
});

test.each([
  ['a position outside the territory', {lat: 49.7668}, 'import-outdated'],
  ['an unknown category', {categoryIds: ['textile']}, 'import-outdated'],
  ['no category', {categoryIds: []}, 'invalid-argument'],
  ['a note of 201 characters', {note: 'a'.repeat(201)}, 'invalid-argument'],
  ['a rowKey with a slash', {rowKey: 'a/b/c'}, 'invalid-argument'],
])('refuses a bin with %s and writes nothing', async (_, fields, reason) => {
  const request = member.call(
    'importBins',
    createBatch({bins: [{...BIN, ...fields}]}),
  );

  await expect(request).rejects.toMatchObject({details: {reason}});
  expect(await readCollection('bins')).toEqual([]);
});

test('refuses a mapping that names a column outside the file', async () => {
  const fileBase64 = encodeBase64(generateBinCsv(1));
  const {suggestedMapping} = await member.call('inspectBinFile', {fileBase64});

  const request = member.call('previewBinImport', {
    fileBase64,
    mapping: {...suggestedMapping, latColumn: 4},
  });

  await expect(request).rejects.toMatchObject({details: {field: 'mapping'}});
});

test('refuses an oversized file with its limit', async () => {
  const fileBase64 = encodeBase64('a'.repeat(MAX_IMPORT_FILE_BYTES + 1));

  await expect(
    member.call('inspectBinFile', {fileBase64}),
  ).rejects.toMatchObject({
    details: {reason: 'import-file-too-large', limit: 5},
  });
});

test('refuses a citizen in every function', async () => {
  expect(await listRefusalReasons(await createUser())).toEqual(
    FUNCTION_NAMES.map(() => 'member-required'),
  );
});

test.each(['pending', 'revoked'])(
  'refuses a %s organisation in every function',
  async status => {
    await setOrganisationStatus(member.orgId, status);

    expect(await listRefusalReasons(member)).toEqual(
      FUNCTION_NAMES.map(() => 'organisation-unverified'),
    );
  },
);

test('refuses a delayed batch of an undone import', async () => {
  const batch = createBatch();
  await member.call('importBins', batch);

  await member.call('undoBinImport', {importId: batch.importId});

  await expect(member.call('importBins', batch)).rejects.toMatchObject({
    details: {reason: 'import-undone'},
  });
});
