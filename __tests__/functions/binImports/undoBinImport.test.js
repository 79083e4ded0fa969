import {BIN_IMPORT_BATCH_SIZE} from '@tidypin/domain';
import {EDINBURGH_BBOX, generateBinCsv} from '../../support/binFiles';
import {importBinFile} from '../../support/binImports';
import {readCollection, resetEmulators} from '../../support/emulators';
import {createBin, createOrganisationMember} from '../../support/organisations';

let member;

beforeEach(async () => {
  await resetEmulators();
  member = await createOrganisationMember({territoryBBox: EDINBURGH_BBOX});
});

test('deletes the bins of one import, batch by batch, and no others', async () => {
  const manualBin = await createBin(member);
  const importId = await importBinFile(
    member,
    generateBinCsv(BIN_IMPORT_BATCH_SIZE + 1),
  );

  const results = [
    await member.call('undoBinImport', {importId}),
    await member.call('undoBinImport', {importId}),
  ];

  expect(results).toEqual([
    {deletedCount: BIN_IMPORT_BATCH_SIZE, isDone: false},
    {deletedCount: 1, isDone: true},
  ]);
  expect(await readCollection('bins')).toMatchObject([{id: manualBin.id}]);
  expect(
    await readCollection(`organisations/${member.orgId}/binImports`),
  ).toMatchObject([{status: 'undone'}]);
});

test('keeps the bins that an earlier import added from the same rows', async () => {
  const firstImportId = await importBinFile(member, generateBinCsv(1));
  const importId = await importBinFile(member, generateBinCsv(2));

  await member.call('undoBinImport', {importId});

  expect(await readCollection('bins')).toMatchObject([
    {importId: firstImportId},
  ]);
});

test('refuses a member of another organisation', async () => {
  const importId = await importBinFile(member, generateBinCsv(1));
  const otherMember = await createOrganisationMember();

  await expect(
    otherMember.call('undoBinImport', {importId}),
  ).rejects.toMatchObject({code: 'not-found'});
  expect(await readCollection('bins')).toHaveLength(1);
});
