// Each write reads the bin first, because the rules deny a repeated create or delete.
import {getGeohash} from '@tidypin/domain';
import {
  collection,
  doc,
  getCountFromServer,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import {fetchPage} from './pages';

function queryBins(firestore, {orgId, isInactiveOnly}) {
  return query(
    collection(firestore, 'bins'),
    where('orgId', '==', orgId),
    ...(isInactiveOnly ? [where('active', '==', false)] : []),
  );
}

export function fetchBinPage({firestore}, {cursor, ...filter}) {
  return fetchPage(queryBins(firestore, filter), {
    ordering: [['createdAt', 'desc']],
    cursor,
  });
}

export async function countBins({firestore}, filter) {
  const snapshot = await getCountFromServer(queryBins(firestore, filter));
  return snapshot.data().count;
}

export function saveBin({firestore}, {id, orgId, ...fields}) {
  const reference = doc(firestore, 'bins', id);
  const changes = {...fields, geohash: getGeohash(fields)};
  return runTransaction(firestore, async transaction => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists()) {
      transaction.update(reference, changes);
    } else {
      transaction.set(reference, {
        ...changes,
        orgId,
        createdAt: serverTimestamp(),
      });
    }
  });
}

export function deleteBin({firestore}, binId) {
  return runTransaction(firestore, async transaction => {
    const snapshot = await transaction.get(doc(firestore, 'bins', binId));
    if (snapshot.exists()) {
      transaction.delete(snapshot.ref);
    }
  });
}
