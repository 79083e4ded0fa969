import {firestore} from '../core/firebase.js';
import {iteratePages} from '../core/iteratePages.js';
import {runTransaction} from '../core/runTransaction.js';
import {addCounts, getContributionCounts, getReportCounts} from './counts.js';

const PAGE_SIZE = 5000;
const USER_COUNTER_FIELDS = [
  'locatorPoints',
  'cleanerPoints',
  'registeredCount',
  'cleanedCount',
  'uncleanedCount',
];

async function visitDocuments(transaction, query, visit) {
  for await (const documents of iteratePages(query, PAGE_SIZE, transaction)) {
    documents.forEach(document => visit(document.data(), document.ref));
  }
}

async function readStoredCounts(transaction) {
  const usersById = new Map();
  const storedCounts = {};
  await visitDocuments(
    transaction,
    firestore.collection('users').select('isSuspended', ...USER_COUNTER_FIELDS),
    ({isSuspended, ...counts}, {id, path}) => {
      usersById.set(id, {isSuspended});
      storedCounts[path] = counts;
    },
  );
  for (const query of [
    firestore.collection('globalCounts'),
    firestore.collection('dailyCounts'),
    firestore.collectionGroup('monthlyCounts'),
    firestore
      .collectionGroup('entries')
      .select('locatorPoints', 'cleanerPoints'),
  ]) {
    await visitDocuments(transaction, query, (counts, {path}) => {
      storedCounts[path] = counts;
    });
  }
  return {usersById, storedCounts};
}

async function computeExpectedCounts(transaction, usersById) {
  const counts = {};
  await visitDocuments(transaction, firestore.collection('reports'), report =>
    addCounts(counts, getReportCounts(report)),
  );
  await visitDocuments(
    transaction,
    firestore.collection('contributions'),
    contribution =>
      addCounts(
        counts,
        getContributionCounts(contribution, usersById.get(contribution.userId)),
      ),
  );
  return counts;
}

/** A missing counter equals 0. */
function compareCounts(stored, expected, keys = []) {
  if (typeof (expected ?? stored) === 'number') {
    const [path, ...fieldPath] = keys;
    const values = {stored: stored ?? 0, expected: expected ?? 0};
    return values.stored === values.expected
      ? []
      : [{path, fieldPath, ...values}];
  }
  return Object.keys({...stored, ...expected}).flatMap(key =>
    compareCounts(stored?.[key], expected?.[key], [...keys, key]),
  );
}

/**
 * Recomputes every counter and ranking entry from reports and contributions, and returns
 * `{path, fieldPath, stored, expected}` for each number that differs.
 */
export async function findCounterDifferences() {
  // All reads use one past instant, so they take no locks and concurrent reports cannot skew them.
  const {readTime} = await firestore.doc('globalCounts/0').get();
  return runTransaction(
    async transaction => {
      const {usersById, storedCounts} = await readStoredCounts(transaction);
      const expectedCounts = await computeExpectedCounts(
        transaction,
        usersById,
      );
      return compareCounts(storedCounts, expectedCounts);
    },
    {readOnly: true, readTime},
  );
}
