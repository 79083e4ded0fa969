/** Yields the documents of `query` in arrays of at most pageSize, so that memory stays bounded. */
export async function* iteratePages(query, pageSize) {
  let {docs} = await query.limit(pageSize).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < pageSize) {
      return;
    }
    ({docs} = await query.startAfter(docs.at(-1)).limit(pageSize).get());
  }
}
