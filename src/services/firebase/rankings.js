import {collection, limit, orderBy, query, where} from 'firebase/firestore';
import {callFunction} from './callFunction';
import {fetchSponsors} from './competitions';
import {fetchDocuments} from './documents';

export function fetchRankings(firebase, {rankingType, period, competitionId}) {
  return callFunction(firebase, 'getRankings', {
    rankingType,
    period,
    competitionId,
  });
}

async function fetchFirstCompetition(firebase, ...constraints) {
  const [competition] = await fetchDocuments(
    query(
      collection(firebase.firestore, 'competitions'),
      ...constraints,
      limit(1),
    ),
  );
  return competition
    ? {...competition, sponsors: await fetchSponsors(firebase, competition.id)}
    : null;
}

/** `latest` is the active competition, else the last ended one. Either value can be null. */
export async function fetchFeaturedCompetitions(firebase) {
  const now = new Date();
  const [latest, upcoming] = await Promise.all([
    fetchFirstCompetition(
      firebase,
      where('startAt', '<=', now),
      orderBy('startAt', 'desc'),
    ),
    fetchFirstCompetition(
      firebase,
      where('startAt', '>', now),
      orderBy('startAt'),
    ),
  ]);
  return {latest, upcoming};
}
