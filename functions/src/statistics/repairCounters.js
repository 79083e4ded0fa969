import {firestore} from '../core/firebase.js';
import {syncUserRankings} from '../rankings/syncUserRankings.js';
import {isRankingEntry, sumCounts} from './counts.js';
import {createIncrements} from './incrementCounters.js';

function getCorrection({path, fieldPath, stored, expected}) {
  return [path, ...fieldPath].reduceRight(
    (counts, key) => ({[key]: counts}),
    expected - stored,
  );
}

/** Corrects the result of findCounterDifferences by increments, which keep later reports counted. */
export async function repairCounters(differences) {
  const corrections = sumCounts(differences.map(getCorrection));
  const rankedUserIds = new Set();
  for (const [path, counts] of Object.entries(corrections)) {
    const reference = firestore.doc(path);
    if (isRankingEntry(reference)) {
      rankedUserIds.add(reference.id);
    } else {
      await reference.set(createIncrements(counts), {merge: true});
    }
  }
  for (const userId of rankedUserIds) {
    await syncUserRankings(userId);
  }
}
