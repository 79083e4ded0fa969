import {collection, doc, query, where} from 'firebase/firestore';
import {fetchDocument} from './documents';
import {fetchPage} from './pages';
import {fetchReport} from './reports';

export const CONTRIBUTIONS_PAGE_SIZE = 20;

// Bounds the reads of a page whose segment consists of contributions that an earlier one listed.
const MAX_SKIPPED_COUNT = 60;

export function fetchContribution({firestore}, userId, reportId) {
  return fetchDocument(
    doc(firestore, 'contributions', `${userId}_${reportId}`),
  );
}

/**
 * A sort order is a sequence of segments, each read newest first. No document stores a category's
 * rank, so the order follows `categoryIds` as soon as an admin changes it.
 */
function getSegments({status, sortKey, categoryIds}) {
  const statusFilters = status ? [where('status', '==', status)] : [];
  if (sortKey === 'category') {
    return categoryIds.map((id, index) => ({
      filters: [...statusFilters, where('categoryIds', 'array-contains', id)],
      excludedCategoryIds: categoryIds.slice(0, index),
    }));
  }
  if (sortKey === 'status' && !status) {
    return ['uncleaned', 'cleaned'].map(value => ({
      filters: [where('status', '==', value)],
    }));
  }
  return [{filters: statusFilters}];
}

async function attachReports(firebase, contributions) {
  const items = await Promise.all(
    contributions.map(async contribution => ({
      ...contribution,
      report: await fetchReport(firebase, contribution.reportId),
    })),
  );
  // A report can be removed between the two reads.
  return items.filter(({report}) => report && report.status !== 'removed');
}

/**
 * Reads one page of the contributions of userId, each with its `report`. `selection` is
 * `{status: 'cleaned' | 'uncleaned' | null, sortKey: 'date' | 'category' | 'status', categoryIds}`,
 * where categoryIds lists every category in sort order.
 */
export async function fetchContributionsPage(
  firebase,
  userId,
  selection,
  pageCursor,
) {
  const userQuery = query(
    collection(firebase.firestore, 'contributions'),
    where('userId', '==', userId),
  );
  const segments = getSegments(selection);
  const contributions = [];
  let {segmentIndex, cursor} = pageCursor ?? {segmentIndex: 0, cursor: null};
  let skippedCount = 0;

  while (
    segmentIndex < segments.length &&
    contributions.length < CONTRIBUTIONS_PAGE_SIZE &&
    skippedCount < MAX_SKIPPED_COUNT
  ) {
    const {filters, excludedCategoryIds = []} = segments[segmentIndex];
    const page = await fetchPage(query(userQuery, ...filters), {
      ordering: [['activityAt', 'desc']],
      cursor,
      // Adding skippedCount passes a long run of skipped documents in a few requests.
      pageSize: CONTRIBUTIONS_PAGE_SIZE - contributions.length + skippedCount,
    });
    const matches = page.items.filter(
      item => !item.categoryIds.some(id => excludedCategoryIds.includes(id)),
    );
    contributions.push(...matches);
    skippedCount += page.items.length - matches.length;
    cursor = page.nextCursor;
    if (!cursor) {
      segmentIndex += 1;
    }
  }

  return {
    items: await attachReports(firebase, contributions),
    nextCursor: segmentIndex < segments.length ? {segmentIndex, cursor} : null,
  };
}
