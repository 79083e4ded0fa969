import {UNKNOWN_COUNTRY_KEY} from '@tidypin/domain';
import {FieldPath} from 'firebase-admin/firestore';
import {firestore} from '../core/firebase.js';
import {addCounts, hasNonZeroCount, sumCounts} from './counts.js';

/** Returns `{[date]: {[countryKey]: {registeredCount, cleanedCount, categories}}}`. */
async function readDailyCounts(startDate, endDate) {
  // An id is {date}_{shard}, and "~" sorts after "_".
  const {docs} = await firestore
    .collection('dailyCounts')
    .where(FieldPath.documentId(), '>=', startDate)
    .where(FieldPath.documentId(), '<', `${endDate}~`)
    .get();
  return sumCounts(
    docs.map(shard => ({[shard.id.split('_')[0]]: shard.get('countries')})),
  );
}

/** Returns the entries of `object` in key order; with filterKey, only that key's. */
function selectEntries(object, filterKey) {
  return Object.keys(object)
    .filter(key => filterKey === undefined || key === filterKey)
    .sort()
    .map(key => [key, object[key]]);
}

export async function readPublicStats(filter) {
  const dailyCounts = await readDailyCounts(filter.startDate, filter.endDate);
  const totals = {registeredCount: 0, cleanedCount: 0};
  const rows = [];

  for (const [date, countries] of selectEntries(dailyCounts)) {
    for (const [key, country] of selectEntries(countries, filter.countryCode)) {
      const {categories, ...countryTotals} = country;
      const categoryEntries = selectEntries(categories, filter.categoryId);
      // A report with several categories is in several rows but counts once in the totals.
      addCounts(
        totals,
        filter.categoryId ? (categoryEntries[0]?.[1] ?? {}) : countryTotals,
      );
      for (const [categoryId, counts] of categoryEntries) {
        if (hasNonZeroCount(counts)) {
          rows.push({
            date,
            countryCode: key === UNKNOWN_COUNTRY_KEY ? null : key,
            categoryId,
            registeredCount: counts.registeredCount,
            cleanedCount: counts.cleanedCount,
          });
        }
      }
    }
  }
  return {totals, rows};
}
