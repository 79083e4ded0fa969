import {MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT} from '@tidypin/domain';
import {createRefusal} from '../../core/refusal.js';

export function cleanCell(text) {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();
}

export function checkTableSize({rowCount, columnCount}) {
  if (rowCount === 0) {
    throw createRefusal('import-file-empty', 'The file has no data rows');
  }
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw createRefusal(
      'import-too-many-rows',
      `rowCount exceeds ${MAX_IMPORT_ROW_COUNT}`,
      {limit: MAX_IMPORT_ROW_COUNT},
    );
  }
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw createRefusal(
      'import-too-many-columns',
      `columnCount (${columnCount}) exceeds ${MAX_IMPORT_COLUMN_COUNT}`,
      {limit: MAX_IMPORT_COLUMN_COUNT},
    );
  }
}
