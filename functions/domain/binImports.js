export const MAX_IMPORT_FILE_MEGABYTES = 5;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_FILE_NAME_LENGTH = 255;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;
export const MAX_IMPORT_NOTE_COLUMN_COUNT = 3;
/** A column with more distinct values than this cannot decide the categories. */
export const MAX_IMPORT_CATEGORY_VALUE_COUNT = 50;
export const BIN_IMPORT_BATCH_SIZE = 500;

export const BIN_IMPORT_ERROR_REASONS = {
  'import-file-too-large': 'invalid-argument',
  'import-too-many-rows': 'invalid-argument',
  'import-too-many-columns': 'invalid-argument',
  'import-file-empty': 'invalid-argument',
  'import-format-unsupported': 'invalid-argument',
  'import-quote-unbalanced': 'invalid-argument',
  'import-geojson-invalid': 'invalid-argument',
  'import-position-missing': 'invalid-argument',
  'import-position-projected': 'invalid-argument',
  'import-outdated': 'failed-precondition',
  'import-undone': 'failed-precondition',
};
