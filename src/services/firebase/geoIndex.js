import {
  collection,
  getCountFromServer,
  limit,
  query,
  where,
} from 'firebase/firestore';
import {fetchPage} from './pages';

// count() bills one read per 1,000 index entries, so this bounds a count at 10 reads.
export const MAX_RANGE_COUNT = 10_000;

// Firestore's limit for array-contains-any.
export const MAX_FILTER_CATEGORY_COUNT = 30;

// The three layers of Around Me share a budget of 400 reads.
export const LAYERS = {
  reports: {
    collectionName: 'reports',
    createFilter: () => where('status', '==', 'uncleaned'),
    limits: {readBudget: 180, maxCellCount: 40, pageSize: 20},
  },
  bins: {
    collectionName: 'bins',
    createFilter: () => where('active', '==', true),
    limits: {readBudget: 70, maxCellCount: 16, pageSize: 10},
  },
  incidents: {
    collectionName: 'incidents',
    createFilter: () => where('status', '==', 'open'),
    limits: {readBudget: 40, maxCellCount: 16, pageSize: 10},
  },
  organisationBins: {
    collectionName: 'bins',
    createFilter: orgId => where('orgId', '==', orgId),
    limits: {readBudget: 180, maxCellCount: 40, pageSize: 20},
  },
};

/**
 * Returns the two queries that the geographic search makes on one layer, each over a geohash
 * range `[start, end)`. A document matches if it has any of categoryIds; an empty list matches all.
 */
export function createGeoIndex({firestore}, {layer, categoryIds = [], orgId}) {
  const {collectionName, createFilter, limits} = LAYERS[layer];
  const filters = [createFilter(orgId)];
  if (categoryIds.length > 0) {
    filters.push(where('categoryIds', 'array-contains-any', categoryIds));
  }

  const queryRange = ([start, end]) =>
    query(
      collection(firestore, collectionName),
      ...filters,
      where('geohash', '>=', start),
      where('geohash', '<', end),
    );

  return {
    limits,
    async countRange(range, maxCount = MAX_RANGE_COUNT) {
      const snapshot = await getCountFromServer(
        query(queryRange(range), limit(maxCount)),
      );
      return snapshot.data().count;
    },
    fetchRange: (range, {cursor, pageSize}) =>
      fetchPage(queryRange(range), {
        ordering: [['geohash', 'asc']],
        cursor,
        pageSize,
      }),
  };
}
