import {collection, doc, query, where} from 'firebase/firestore';
import {fetchDocument} from './documents';
import {fetchPage} from './pages';

export const CONTRIBUTIONS_PAGE_SIZE = 20;

const NEWEST_FIRST = [['activityAt', 'desc']];

export function fetchContribution({firestore}, userId, reportId) {
  return fetchDocument(
    doc(firestore, 'contributions', `${userId}_${reportId}`),
  );
}

/**
 * A sort order is a sequence of segments, each a set of equality filters, read newest first.
 * No document stores a category's rank, so reordering the categories needs no migration.
 */
function getSegments({status, sortKey, categoryIds}) {
  const filters = status ? {status} : {};
  if (sortKey === 'category') {
    return categoryIds.map(id => ({...filters, primaryCategoryId: id}));
  }
  if (sortKey === 'status' && !status) {
    return [{status: 'uncleaned'}, {status: 'cleaned'}];
  }
  return [filters];
}

function createSegmentQuery(firestore, filters) {
  return query(
    collection(firestore, 'contributions'),
    ...Object.entries(filters).map(([field, value]) =>
      where(field, '==', value),
    ),
  );
}

async function attachReports(firestore, contributions) {
  const items = await Promise.all(
    contributions.map(async contribution => ({
      ...contribution,
      report: await fetchDocument(
        doc(firestore, 'reports', contribution.reportId),
      ),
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
  {firestore},
  userId,
  selection,
  pageCursor,
) {
  const segments = getSegments(selection);
  const contributions = [];
  let {segmentIndex, cursor} = pageCursor ?? {segmentIndex: 0, cursor: null};

  while (
    segmentIndex < segments.length &&
    contributions.length < CONTRIBUTIONS_PAGE_SIZE
  ) {
    const page = await fetchPage(
      createSegmentQuery(firestore, {userId, ...segments[segmentIndex]}),
      {
        ordering: NEWEST_FIRST,
        cursor,
        pageSize: CONTRIBUTIONS_PAGE_SIZE - contributions.length,
      },
    );
    contributions.push(...page.items);
    cursor = page.nextCursor;
    if (!cursor) {
      segmentIndex += 1;
    }
  }

  return {
    items: await attachReports(firestore, contributions),
    nextCursor: segmentIndex < segments.length ? {segmentIndex, cursor} : null,
  };
}
