// Each write reads the incident first, because the rules deny a repeated create or close.
import {getGeohash} from '@tidypin/domain';
import {
  collection,
  doc,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import {AppError} from '../../utils/errors';
import {fetchPage} from './pages';

export function fetchIncidentPage({firestore}, {orgId, status, cursor}) {
  return fetchPage(
    query(
      collection(firestore, 'incidents'),
      where('orgId', '==', orgId),
      where('status', '==', status),
    ),
    {
      ordering: [[status === 'open' ? 'createdAt' : 'closedAt', 'desc']],
      cursor,
    },
  );
}

export function saveIncident({firestore}, {id, orgId, reportId, ...fields}) {
  const reference = doc(firestore, 'incidents', id);
  const changes = {...fields, geohash: getGeohash(fields)};
  return runTransaction(firestore, async transaction => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('status') === 'closed') {
      throw new AppError('incident-closed', `incidents/${id} is closed`);
    }
    if (snapshot.exists()) {
      transaction.update(reference, changes);
    } else {
      transaction.set(reference, {
        ...changes,
        orgId,
        reportId,
        status: 'open',
        createdAt: serverTimestamp(),
        closedAt: null,
      });
    }
  });
}

export function closeIncident({firestore}, incidentId) {
  const reference = doc(firestore, 'incidents', incidentId);
  return runTransaction(firestore, async transaction => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('status') === 'open') {
      transaction.update(reference, {
        status: 'closed',
        closedAt: serverTimestamp(),
      });
    }
  });
}
