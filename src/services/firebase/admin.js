import {getCompetitionStatus} from '@tidypin/domain';
import {collection, getCountFromServer, query, where} from 'firebase/firestore';
import {fetchOpenFlagCount} from './abuseFlags';
import {fetchCompetition} from './competitions';
import {fetchPage} from './pages';
import {fetchRankings} from './rankings';

const RECENT_ENTRY_COUNT = 3;

function queryOrganisations({firestore}, status) {
  return query(
    collection(firestore, 'organisations'),
    where('status', '==', status),
  );
}

/** Applications are listed oldest first, and decided organisations by name. */
export function fetchOrganisationsPage(firebase, status, cursor) {
  return fetchPage(queryOrganisations(firebase, status), {
    ordering: [[status === 'pending' ? 'createdAt' : 'name', 'asc']],
    cursor,
  });
}

export function fetchAuditPage({firestore}, {cursor, pageSize}) {
  return fetchPage(collection(firestore, 'auditLog'), {
    ordering: [['createdAt', 'desc']],
    cursor,
    pageSize,
  });
}

export async function fetchAdminOverview(firebase) {
  const [applications, flagCount, auditPage] = await Promise.all([
    getCountFromServer(queryOrganisations(firebase, 'pending')),
    fetchOpenFlagCount(firebase),
    fetchAuditPage(firebase, {pageSize: RECENT_ENTRY_COUNT}),
  ]);
  return {
    applicationCount: applications.data().count,
    flagCount,
    recentEntries: auditPage.items,
  };
}

async function fetchWinners(firebase, competitionId, rankingType) {
  const {entries} = await fetchRankings(firebase, {
    rankingType,
    period: 'competition',
    competitionId,
  });
  return entries
    .filter(entry => entry.rank === 1)
    .map(entry => ({...entry, rankingType}));
}

/** Returns the competition with `sponsors` and, once it has ended, `winners`; or null. */
export async function fetchCompetitionDetails(firebase, competitionId) {
  const competition = await fetchCompetition(firebase, competitionId);
  if (
    !competition ||
    getCompetitionStatus(competition, Date.now()) !== 'ended'
  ) {
    return competition;
  }
  const winners = await Promise.all([
    fetchWinners(firebase, competitionId, 'cleaner'),
    fetchWinners(firebase, competitionId, 'locator'),
  ]);
  return {...competition, winners: winners.flat()};
}
