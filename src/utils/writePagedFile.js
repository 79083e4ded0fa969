/**
 * Writes every page of fetchPage(cursor) to the cache file fileName and returns its URI.
 * Returns null, without writing that page, if `signal` has aborted when a page arrives.
 */
export async function writePagedFile({
  fetchPage,
  serializePage,
  fileSystem,
  fileName,
  signal,
  onPageWritten,
}) {
  const uri = await fileSystem.writeCacheFile(fileName, '');
  let cursor = null;
  do {
    const page = await fetchPage(cursor);
    if (signal.aborted) {
      return null;
    }
    await fileSystem.appendCacheFile(fileName, serializePage(page));
    onPageWritten(page);
    cursor = page.nextCursor;
  } while (cursor);
  return uri;
}
