import {
  BIN_IMPORT_BATCH_SIZE,
  BIN_KINDS,
  getGeohash,
  isInsideBoundingBox,
  MAX_BIN_NOTE_LENGTH,
  MAX_IMPORT_FILE_NAME_LENGTH,
} from '@tidypin/domain';
import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {createRefusal} from '../core/refusal.js';
import {runTransaction} from '../core/runTransaction.js';
import {latitudeSchema, longitudeSchema} from '../core/schemas.js';
import {requireVerifiedMember} from '../organisations/requireVerifiedMember.js';
import {readActiveCategories} from './readActiveCategories.js';
import {
  filterNewBins,
  getBinReference,
  getImportReference,
} from './references.js';
import {categoryIdsSchema} from './schemas.js';

const binSchema = z.strictObject({
  rowKey: z.string().regex(/^[0-9a-f]{24}-\d{1,5}$/),
  lat: latitudeSchema,
  lon: longitudeSchema,
  categoryIds: categoryIdsSchema.refine(
    ids => ids.length > 0,
    'expected at least one category',
  ),
  note: z.string().max(MAX_BIN_NOTE_LENGTH),
});

const schema = z.strictObject({
  importId: z.uuid(),
  fileName: z.string().min(1).max(MAX_IMPORT_FILE_NAME_LENGTH),
  kind: z.enum(BIN_KINDS),
  bins: z
    .array(binSchema)
    .min(1)
    .max(BIN_IMPORT_BATCH_SIZE)
    .refine(
      bins => new Set(bins.map(bin => bin.rowKey)).size === bins.length,
      'expected unique rowKey values',
    ),
  isLastBatch: z.boolean(),
});

// The app sends back the bins of a preview, and the territory or a category can change in between.
async function checkBins(bins, territoryBBox) {
  const activeIds = (await readActiveCategories()).map(category => category.id);
  for (const bin of bins) {
    if (!isInsideBoundingBox(bin, territoryBBox)) {
      throw createRefusal(
        'import-outdated',
        `(${bin.lat}, ${bin.lon}) is outside territoryBBox`,
      );
    }
    const unknownId = bin.categoryIds.find(id => !activeIds.includes(id));
    if (unknownId) {
      throw createRefusal(
        'import-outdated',
        `Category "${unknownId}" is archived or unknown`,
      );
    }
  }
}

/** Stores one batch of an import and returns the import's total so far. A replay adds nothing. */
async function handleImportBins({caller, input, now}) {
  const {importId, fileName, kind, bins, isLastBatch} = input;
  const {orgId} = caller;
  await checkBins(bins, caller.organisation.territoryBBox);

  return runTransaction(async transaction => {
    const importReference = getImportReference(orgId, importId);
    const snapshot = await transaction.get(importReference);
    const binImport = snapshot.data() ?? {
      fileName,
      status: 'importing',
      importedCount: 0,
      createdAt: now,
    };
    if (['undoing', 'undone'].includes(binImport.status)) {
      throw createRefusal(
        'import-undone',
        `${importReference.path} is ${binImport.status}`,
      );
    }

    const newBins = await filterNewBins(transaction, orgId, bins);
    for (const {rowKey, ...fields} of newBins) {
      transaction.create(getBinReference(orgId, rowKey), {
        ...fields,
        geohash: getGeohash(fields),
        orgId,
        kind,
        active: true,
        importId,
        createdAt: now,
      });
    }
    const importedCount = binImport.importedCount + newBins.length;
    transaction.set(importReference, {
      ...binImport,
      importedCount,
      status: isLastBatch ? 'completed' : binImport.status,
    });
    return {importedCount};
  });
}

export const importBins = defineCallable({
  schema,
  authorize: requireVerifiedMember,
  handler: handleImportBins,
});
