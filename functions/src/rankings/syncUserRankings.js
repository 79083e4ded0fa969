import {firestore} from '../core/firebase.js';
import {runTransaction} from '../core/runTransaction.js';
import {getRankingCounts, sumCounts} from '../statistics/counts.js';
import {queryUserEntries} from './queryUserEntries.js';

async function readPointsByPath(userId) {
  const {docs} = await firestore
    .collection('contributions')
    .where('userId', '==', userId)
    .get();
  return sumCounts(docs.map(document => getRankingCounts(document.data())));
}

/**
 * Rebuilds a user's ranking entries from their contributions. A suspended or deleted user is
 * left with none. Idempotent; call it after isSuspended changes.
 */
export async function syncUserRankings(userId) {
  await runTransaction(async transaction => {
    // Each change of points also writes the user document, so its lock covers the queries.
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    const entries = await queryUserEntries(userId).get();
    const isRanked = user.exists && !user.get('isSuspended');
    const pointsByPath = isRanked ? await readPointsByPath(userId) : {};

    for (const {ref} of entries.docs) {
      if (!(ref.path in pointsByPath)) {
        transaction.delete(ref);
      }
    }
    for (const [entryPath, points] of Object.entries(pointsByPath)) {
      transaction.set(firestore.doc(entryPath), {
        userId,
        displayName: user.get('displayName'),
        ...points,
      });
    }
  });
}
