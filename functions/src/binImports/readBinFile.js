import {
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_FILE_MEGABYTES,
} from '@tidypin/domain';
import {createRefusal} from '../core/refusal.js';

/** A function that holds a whole file in memory takes one request at a time. */
export const FILE_FUNCTION_OPTIONS = {memory: '1GiB', concurrency: 1};

export async function readBinFile(fileBase64) {
  const sizeBytes = Buffer.byteLength(fileBase64, 'base64');
  if (sizeBytes > MAX_IMPORT_FILE_BYTES) {
    throw createRefusal(
      'import-file-too-large',
      `sizeBytes (${sizeBytes}) exceeds ${MAX_IMPORT_FILE_BYTES}`,
      {limit: MAX_IMPORT_FILE_MEGABYTES},
    );
  }
  // Loaded on demand, to keep the parsing libraries out of every other function's cold start.
  const {parseBinFile} = await import('./parsing/parseBinFile.js');
  return parseBinFile(Buffer.from(fileBase64, 'base64'));
}
