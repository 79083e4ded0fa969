import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {dateRangeSchema} from './dateRangeSchema.js';
import {requireVerifiedMember} from './requireVerifiedMember.js';
import {filterByDateRange, queryTerritoryReports} from './territoryReports.js';

async function countByStatus(query) {
  const [cleanedCount, uncleanedCount] = await Promise.all(
    ['cleaned', 'uncleaned'].map(async status => {
      const snapshot = await query.where('status', '==', status).count().get();
      return snapshot.data().count;
    }),
  );
  return {
    registeredCount: cleanedCount + uncleanedCount,
    cleanedCount,
    uncleanedCount,
  };
}

/** Omits the categories that have no report. */
async function countByCategory(query) {
  const categories = await firestore.collection('categories').select().get();
  const entries = await Promise.all(
    categories.docs.map(async ({id}) => [
      id,
      await countByStatus(query.where('categoryIds', 'array-contains', id)),
    ]),
  );
  return Object.fromEntries(
    entries.filter(([, counts]) => counts.registeredCount > 0),
  );
}

/** Counts the reports accepted in the date range by their current status. */
async function handleGetTerritoryStats({caller, input}) {
  const query = filterByDateRange(
    queryTerritoryReports(caller.organisation.territoryBBox),
    input,
  ).orderBy('createdAt');
  const [totals, countsByCategory] = await Promise.all([
    countByStatus(query),
    countByCategory(query),
  ]);
  return {...totals, countsByCategory};
}

export const getTerritoryStats = defineCallable({
  schema: dateRangeSchema,
  authorize: requireVerifiedMember,
  handler: handleGetTerritoryStats,
});
