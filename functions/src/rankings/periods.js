import {
  ALL_TIME_PERIOD_ID,
  getCompetitionPeriodId,
  getCompetitionStatus,
  getMonthPeriodId,
} from '@tidypin/domain';
import {serializeDocument} from '../core/documents.js';
import {firestore} from '../core/firebase.js';

/** Competitions cannot overlap, so this is the active one, else the last ended one, else null. */
export async function readLastStartedCompetition(now) {
  const {docs} = await firestore
    .collection('competitions')
    .where('startAt', '<=', now)
    .orderBy('startAt', 'desc')
    .limit(1)
    .get();
  return docs.length > 0 ? serializeDocument(docs[0]) : null;
}

/** Returns the id of each ranking period that counts points earned at `now`. */
export async function readPeriodIds(now) {
  const periodIds = [ALL_TIME_PERIOD_ID, getMonthPeriodId(now)];
  const competition = await readLastStartedCompetition(now);
  if (competition && getCompetitionStatus(competition, now) === 'active') {
    periodIds.push(getCompetitionPeriodId(competition.id));
  }
  return periodIds;
}
