import {collection, limit, query, where} from 'firebase/firestore';
import {fetchDocuments} from './documents';
import {fetchDocumentById} from './fetchDocumentById';

const MAX_INCIDENTS_PER_REPORT = 20;

export function fetchIncident(firebase, incidentId) {
  return fetchDocumentById(firebase, 'incidents', incidentId);
}

export function fetchOpenIncidents({firestore}, reportId) {
  return fetchDocuments(
    query(
      collection(firestore, 'incidents'),
      where('reportId', '==', reportId),
      where('status', '==', 'open'),
      limit(MAX_INCIDENTS_PER_REPORT),
    ),
  );
}
