import {readExistingDocument} from '../../core/readExistingDocument.js';
import {runTransaction} from '../../core/runTransaction.js';
import {queryInvitations} from '../../organisations/invitations.js';
import {syncUserRankings} from '../../rankings/syncUserRankings.js';
import {sendModerationNotice} from '../sendModerationNotice.js';
import {assertAnotherAdmin} from './assertAnotherAdmin.js';

/** Suspends or reinstates a user, and returns whether that changed their state. */
export async function setSuspension({
  userId,
  isSuspended,
  reason = null,
  now,
  logAction,
}) {
  const action = isSuspended ? 'userSuspended' : 'userReinstated';

  const {isChanged, ...decision} = await runTransaction(async transaction => {
    const user = await readExistingDocument(transaction, `users/${userId}`);
    if (user.get('isSuspended') === isSuspended) {
      return {
        isChanged: false,
        reason: user.get('suspensionReason'),
        decidedAt: user.get('suspensionChangedAt')?.toDate(),
      };
    }
    if (isSuspended) {
      if (user.get('role') === 'admin') {
        await assertAnotherAdmin(transaction, userId);
      }
      const invitations = await transaction.get(queryInvitations(userId));
      invitations.forEach(({ref}) => transaction.delete(ref));
    }
    transaction.update(user.ref, {
      isSuspended,
      suspensionReason: reason,
      suspensionChangedAt: now,
    });
    logAction(transaction, {action, targetUserId: userId, details: {reason}});
    return {isChanged: true, reason, decidedAt: now};
  });

  // These also run on a replay, which completes a call that failed after its commit.
  if (decision.decidedAt) {
    await sendModerationNotice({
      userId,
      targetId: 'account',
      action,
      ...decision,
    });
  }
  await syncUserRankings(userId);
  return isChanged;
}
