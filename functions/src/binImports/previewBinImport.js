import {
  BIN_IMPORT_BATCH_SIZE,
  MAX_IMPORT_CATEGORY_VALUE_COUNT,
  MAX_IMPORT_NOTE_COLUMN_COUNT,
} from '@tidypin/domain';
import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {createFieldRefusal} from '../core/refusal.js';
import {requireVerifiedMember} from '../organisations/requireVerifiedMember.js';
import {convertRows} from './mapping/convertRows.js';
import {FILE_FUNCTION_OPTIONS, readBinFile} from './readBinFile.js';
import {filterNewBins} from './references.js';
import {categoryIdsSchema} from './schemas.js';

const columnIndexSchema = z.int().nonnegative();

const mappingSchema = z.strictObject({
  latColumn: columnIndexSchema,
  lonColumn: columnIndexSchema,
  isLonFirst: z.boolean(),
  noteColumns: z.array(columnIndexSchema).max(MAX_IMPORT_NOTE_COLUMN_COUNT),
  // categoryIds applies to every row when categoryColumn is null.
  categoryIds: categoryIdsSchema,
  categoryColumn: columnIndexSchema.nullable(),
  categoriesByValue: z
    .array(z.strictObject({value: z.string(), categoryIds: categoryIdsSchema}))
    .max(MAX_IMPORT_CATEGORY_VALUE_COUNT),
});

function checkColumnIndexes(
  {latColumn, lonColumn, categoryColumn, noteColumns},
  columnCount,
) {
  const maxIndex = Math.max(
    latColumn,
    lonColumn,
    categoryColumn ?? 0,
    ...noteColumns,
  );
  if (maxIndex >= columnCount) {
    throw createFieldRefusal(
      'mapping',
      `column index ${maxIndex} is outside the file's ${columnCount} columns`,
    );
  }
}

/** Writes nothing. `bins` holds only the rows that no earlier import has added. */
async function handlePreviewBinImport({caller, input: {fileBase64, mapping}}) {
  const {columnNames, rows} = await readBinFile(fileBase64);
  checkColumnIndexes(mapping, columnNames.length);
  const {bins, rejectedRows, shortenedNoteCount} = convertRows(
    rows,
    mapping,
    caller.organisation.territoryBBox,
  );

  const newBins = [];
  for (let offset = 0; offset < bins.length; offset += BIN_IMPORT_BATCH_SIZE) {
    const batch = bins.slice(offset, offset + BIN_IMPORT_BATCH_SIZE);
    newBins.push(...(await filterNewBins(firestore, caller.orgId, batch)));
  }
  return {
    bins: newBins,
    existingCount: bins.length - newBins.length,
    rejectedRows,
    shortenedNoteCount,
  };
}

export const previewBinImport = defineCallable({
  schema: z.strictObject({fileBase64: z.base64(), mapping: mappingSchema}),
  authorize: requireVerifiedMember,
  options: FILE_FUNCTION_OPTIONS,
  handler: handlePreviewBinImport,
});
