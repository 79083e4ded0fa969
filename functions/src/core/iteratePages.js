/** Yields the documents of `query` in arrays of at most pageSize, so that memory stays bounded. */
export async function* iteratePages(query, pageSize, transaction) {
  let pageQuery = query.limit(pageSize);
  while (true) {
    const {docs} = await (transaction?.get(pageQuery) ?? pageQuery.get());
    if (docs.length > 0) {
      yield docs;
    }
    if (docs.length < pageSize) {
      return;
    }
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
