import {doc} from 'firebase/firestore';
import {fetchDocument} from './documents';

const DOCUMENT_ID_PATTERN = /^[A-Za-z0-9][\w-]{0,299}$/;

/** An id from a deep link can be any text, so one that no document can have resolves to null. */
export async function fetchDocumentById({firestore}, collectionName, id) {
  return typeof id === 'string' && DOCUMENT_ID_PATTERN.test(id)
    ? fetchDocument(doc(firestore, collectionName, id))
    : null;
}
