import {fetchDocumentById} from './fetchDocumentById';

export function fetchBin(firebase, binId) {
  return fetchDocumentById(firebase, 'bins', binId);
}
