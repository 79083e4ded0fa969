import {getMonthId} from '@tidypin/domain';
import {collection, documentId, query, where} from 'firebase/firestore';
import {fetchDocuments} from './documents';

const MONTH_COUNT = 12;

/** A counter that was never incremented is missing, and counts as 0. */
function sumCounts(countsList) {
  const sumField = field =>
    countsList.reduce((sum, counts) => sum + (counts?.[field] ?? 0), 0);
  return {
    registeredCount: sumField('registeredCount'),
    cleanedCount: sumField('cleanedCount'),
  };
}

function sumCountsByKey(countMaps) {
  return [...new Set(countMaps.flatMap(Object.keys))].map(key => ({
    key,
    ...sumCounts(countMaps.map(countMap => countMap[key])),
  }));
}

/** Returns the totals, with `categories` and `countries` as lists of `{key, registeredCount, cleanedCount}`. */
export async function fetchGlobalCounts({firestore}) {
  const shards = await fetchDocuments(collection(firestore, 'globalCounts'));
  return {
    ...sumCounts(shards),
    categories: sumCountsByKey(shards.map(shard => shard.categories ?? {})),
    countries: sumCountsByKey(shards.map(shard => shard.countries ?? {})),
  };
}

/** Returns the 12 UTC months that end with the month of `now`, oldest first. */
export function getRecentMonthIds(now) {
  const firstMonth = now.getUTCMonth() - (MONTH_COUNT - 1);
  return Array.from({length: MONTH_COUNT}, (_, index) =>
    getMonthId(Date.UTC(now.getUTCFullYear(), firstMonth + index)),
  );
}

async function fetchMonthlyCounts({firestore}, userId) {
  const monthIds = getRecentMonthIds(new Date());
  const months = await fetchDocuments(
    query(
      collection(firestore, 'users', userId, 'monthlyCounts'),
      where(documentId(), 'in', monthIds),
    ),
  );
  return monthIds.map(monthId => ({
    monthId,
    ...sumCounts(months.filter(month => month.id === monthId)),
  }));
}

export async function fetchDashboard(firebase, userId) {
  const [months, {registeredCount, cleanedCount}] = await Promise.all([
    fetchMonthlyCounts(firebase, userId),
    fetchGlobalCounts(firebase),
  ]);
  return {months, worldwide: {registeredCount, cleanedCount}};
}
