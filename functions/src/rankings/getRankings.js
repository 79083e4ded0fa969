import {
  ALL_TIME_PERIOD_ID,
  getCompetitionPeriodId,
  getMonthPeriodId,
} from '@tidypin/domain';
import {z} from 'zod';
import {requireProfile} from '../core/authorization.js';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {documentIdSchema} from '../core/schemas.js';
import {readLastStartedCompetition} from './periods.js';

const MAX_ENTRY_COUNT = 100;
const POINTS_FIELDS = {cleaner: 'cleanerPoints', locator: 'locatorPoints'};

const schema = z.strictObject({
  rankingType: z.enum(Object.keys(POINTS_FIELDS)),
  period: z.enum(['competition', 'month', 'allTime']),
  competitionId: documentIdSchema.nullish(),
});

/** Returns null for period "competition" when none has started. */
async function resolvePeriodId({period, competitionId}, now) {
  if (period === 'allTime') {
    return ALL_TIME_PERIOD_ID;
  }
  if (period === 'month') {
    return getMonthPeriodId(now);
  }
  const id = competitionId ?? (await readLastStartedCompetition(now))?.id;
  return id ? getCompetitionPeriodId(id) : null;
}

function createEntry(snapshot, pointsField, rank) {
  return {
    userId: snapshot.id,
    displayName: snapshot.get('displayName'),
    points: snapshot.get(pointsField),
    rank,
  };
}

async function readTopEntries(collection, pointsField) {
  const {docs} = await collection
    .where(pointsField, '>', 0)
    .orderBy(pointsField, 'desc')
    .limit(MAX_ENTRY_COUNT)
    .get();
  const points = docs.map(document => document.get(pointsField));
  // Equal points share the rank of the first entry that has them: 1, 2, 2, 4.
  return docs.map((document, index) =>
    createEntry(document, pointsField, points.indexOf(points[index]) + 1),
  );
}

async function readUserEntry(collection, pointsField, userId) {
  const snapshot = await collection.doc(userId).get();
  if (!snapshot.get(pointsField)) {
    return null;
  }
  const higherEntries = await collection
    .where(pointsField, '>', snapshot.get(pointsField))
    .count()
    .get();
  return createEntry(snapshot, pointsField, higherEntries.data().count + 1);
}

export async function handleGetRankings({caller, input, now}) {
  const periodId = await resolvePeriodId(input, now);
  if (!periodId) {
    return {entries: [], currentUserEntry: null};
  }
  const collection = firestore.collection(`rankings/${periodId}/entries`);
  const pointsField = POINTS_FIELDS[input.rankingType];
  const entries = await readTopEntries(collection, pointsField);
  const currentUserEntry =
    entries.find(entry => entry.userId === caller.id) ??
    (await readUserEntry(collection, pointsField, caller.id));
  return {entries, currentUserEntry};
}

export const getRankings = defineCallable({
  schema,
  authorize: requireProfile,
  handler: handleGetRankings,
});
