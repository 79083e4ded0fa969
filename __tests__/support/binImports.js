import {randomUUID} from 'node:crypto';
import {BIN_IMPORT_BATCH_SIZE} from '@tidypin/domain';
import {encodeBase64} from './binFiles';

/** Previews `content` with the mapping that the server suggests. */
export async function previewBinFile(member, content) {
  const fileBase64 = encodeBase64(content);
  const {suggestedMapping} = await member.call('inspectBinFile', {fileBase64});
  return member.call('previewBinImport', {
    fileBase64,
    mapping: suggestedMapping,
  });
}

/** Imports `content` in the calls that the app makes, and returns the importId. */
export async function importBinFile(member, content) {
  const {bins} = await previewBinFile(member, content);
  const importId = randomUUID();
  for (let start = 0; start < bins.length; start += BIN_IMPORT_BATCH_SIZE) {
    const end = start + BIN_IMPORT_BATCH_SIZE;
    await member.call('importBins', {
      importId,
      fileName: 'bins.csv',
      kind: 'bin',
      bins: bins.slice(start, end),
      isLastBatch: end >= bins.length,
    });
  }
  return importId;
}
