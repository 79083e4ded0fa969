import {getDayId} from '@tidypin/domain';
import {firestore} from './firebase.js';
import {createRefusal} from './refusal.js';

/**
 * Throws `quota.reason` if the user has used `quota.limit` units in the UTC day of `now`.
 * Otherwise returns the function that records one more unit, for the transaction's write phase.
 */
export async function checkDailyQuota(transaction, {quota, userId, now}) {
  const reference = firestore.doc(`users/${userId}/quotas/${quota.name}`);
  const snapshot = await transaction.get(reference);
  const dayId = getDayId(now);
  // A request that began before midnight can commit after one that began after it.
  const usage =
    snapshot.exists && snapshot.get('dayId') >= dayId
      ? snapshot.data()
      : {dayId, count: 0};
  if (usage.count >= quota.limit) {
    throw createRefusal(
      quota.reason,
      `The limit of ${quota.limit} ${quota.name} is reached for ${usage.dayId}`,
    );
  }
  return function consumeQuota() {
    transaction.set(reference, {...usage, count: usage.count + 1});
  };
}
