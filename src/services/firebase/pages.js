import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import {serializeDocument} from './documents';

const DEFAULT_PAGE_SIZE = 20;

// An ISO 8601 string would drop the microseconds that a cursor needs.
function encodeCursorValue(value) {
  return value instanceof Timestamp
    ? {timestamp: [value.seconds, value.nanoseconds]}
    : value;
}

function decodeCursorValue(value) {
  return value?.timestamp ? new Timestamp(...value.timestamp) : value;
}

/**
 * Reads one page of filteredQuery in `ordering`, a list of `[field, direction]`, with the document
 * id as the tiebreaker. Returns `{items, nextCursor}`; nextCursor is null on the last page.
 */
export async function fetchPage(
  filteredQuery,
  {ordering, cursor, pageSize = DEFAULT_PAGE_SIZE},
) {
  const [, lastDirection] = ordering.at(-1);
  const {docs} = await getDocsFromServer(
    query(
      filteredQuery,
      ...ordering.map(([field, direction]) => orderBy(field, direction)),
      orderBy(documentId(), lastDirection),
      ...(cursor ? [startAfter(...cursor.map(decodeCursorValue))] : []),
      limit(pageSize),
    ),
  );
  const lastDocument = docs[pageSize - 1];
  return {
    items: docs.map(serializeDocument),
    nextCursor: lastDocument
      ? [
          ...ordering.map(([field]) =>
            encodeCursorValue(lastDocument.get(field)),
          ),
          lastDocument.id,
        ]
      : null,
  };
}
