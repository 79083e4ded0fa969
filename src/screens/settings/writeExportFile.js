import {createExportSerializer} from './createExportSerializer';

/** Writes every page to the cache file fileName and returns its URI. It writes nothing after `signal` aborts. */
export async function writeExportFile({
  fetchPage,
  fileSystem,
  fileName,
  signal,
  onProgress,
}) {
  const serializePage = createExportSerializer();
  let recordCount = 0;
  let cursor = null;
  onProgress({recordCount, isComplete: false});
  const uri = await fileSystem.writeCacheFile(fileName, '');

  do {
    const page = await fetchPage(cursor);
    if (signal.aborted) {
      break;
    }
    await fileSystem.appendCacheFile(fileName, serializePage(page));
    recordCount += Object.values(page.records).flat().length;
    cursor = page.nextCursor;
    onProgress({recordCount, isComplete: cursor === null});
  } while (cursor !== null);
  return uri;
}
