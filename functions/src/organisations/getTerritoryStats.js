import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {sumCounts} from '../statistics/counts.js';
import {dateRangeSchema} from './dateRangeSchema.js';
import {requireVerifiedMember} from './requireVerifiedMember.js';
import {filterByDateRange, queryTerritoryRanges} from './territoryReports.js';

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

async function countRange(query, categoryIds) {
  const totals = await countByStatus(query);
  // Each count bills at least one read, even in an empty range.
  if (totals.registeredCount === 0) {
    return {...totals, countsByCategory: {}};
  }
  const entries = await Promise.all(
    categoryIds.map(async id => [
      id,
      await countByStatus(query.where('categoryIds', 'array-contains', id)),
    ]),
  );
  return {
    ...totals,
    countsByCategory: Object.fromEntries(
      entries.filter(([, counts]) => counts.registeredCount > 0),
    ),
  };
}

/** Counts the reports accepted in the date range by their current status. */
async function handleGetTerritoryStats({caller, input}) {
  const categories = await firestore.collection('categories').select().get();
  const categoryIds = categories.docs.map(category => category.id);
  const rangeCounts = await Promise.all(
    queryTerritoryRanges(caller.organisation.territoryBBox).map(query =>
      countRange(filterByDateRange(query, input), categoryIds),
    ),
  );
  return sumCounts(rangeCounts);
}

export const getTerritoryStats = defineCallable({
  schema: dateRangeSchema,
  authorize: requireVerifiedMember,
  handler: handleGetTerritoryStats,
});
