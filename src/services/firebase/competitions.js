import {MAX_SPONSOR_COUNT} from '@tidypin/domain';
import {collection, limit, query, where} from 'firebase/firestore';
import {fetchDocuments} from './documents';
import {fetchDocumentById} from './fetchDocumentById';
import {fetchPage} from './pages';

export async function fetchSponsors({firestore}, competitionId) {
  const sponsors = await fetchDocuments(
    query(
      collection(firestore, 'sponsors'),
      where('competitionId', '==', competitionId),
      limit(MAX_SPONSOR_COUNT),
    ),
  );
  return sponsors.sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

/** Returns the competition with its `sponsors`, or null. */
export async function fetchCompetition(firebase, competitionId) {
  const [competition, sponsors] = await Promise.all([
    fetchDocumentById(firebase, 'competitions', competitionId),
    fetchSponsors(firebase, competitionId),
  ]);
  return competition && {...competition, sponsors};
}

export function fetchCompetitionsPage({firestore}, cursor) {
  return fetchPage(collection(firestore, 'competitions'), {
    ordering: [['startAt', 'desc']],
    cursor,
  });
}
