import {firestore} from '../../core/firebase.js';
import {readExistingDocument} from '../../core/readExistingDocument.js';
import {syncUserRankings} from '../../rankings/syncUserRankings.js';
import {assertAnotherAdmin} from '../assertAnotherAdmin.js';
import {sendModerationNotice} from '../sendModerationNotice.js';

/** Suspends or reinstates a user, and returns whether that changed their state. */
export async function setSuspension({
  userId,
  isSuspended,
  reason = null,
  now,
  logAction,
}) {
  const action = isSuspended ? 'userSuspended' : 'userReinstated';

  const isChanged = await firestore.runTransaction(async transaction => {
    const user = await readExistingDocument(transaction, `users/${userId}`);
    if (user.get('isSuspended') === isSuspended) {
      return false;
    }
    if (isSuspended && user.get('role') === 'admin') {
      await assertAnotherAdmin(transaction, userId);
    }
    transaction.update(user.ref, {isSuspended, suspensionReason: reason});
    logAction(transaction, {action, targetUserId: userId, details: {reason}});
    return true;
  });

  if (isChanged) {
    await sendModerationNotice({
      userId,
      targetId: 'account',
      action,
      reason,
      now,
    });
  }
  // This also runs on a replay, which completes a call that failed after its commit.
  await syncUserRankings(userId);
  return isChanged;
}
