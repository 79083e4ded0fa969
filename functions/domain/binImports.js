export const BIN_IMPORT_ERROR_REASONS = {};
