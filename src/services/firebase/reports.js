import {fetchDocumentById} from './fetchDocumentById';

export function fetchReport(firebase, reportId) {
  return fetchDocumentById(firebase, 'reports', reportId);
}
