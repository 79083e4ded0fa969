import {writePagedFile} from '../../utils/writePagedFile';
import {createExportSerializer} from './createExportSerializer';

/** Writes an account export as JSON. The other options and the result are those of writePagedFile. */
export function writeExportFile({onProgress, ...options}) {
  let recordCount = 0;
  onProgress({recordCount, isComplete: false});

  return writePagedFile({
    ...options,
    serializePage: createExportSerializer(),
    onPageWritten: page => {
      recordCount += Object.values(page.records).flat().length;
      onProgress({recordCount, isComplete: page.nextCursor === null});
    },
  });
}
