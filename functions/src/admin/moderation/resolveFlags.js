import {runTransaction} from '../../core/runTransaction.js';
import {queryFlags} from './queryFlags.js';

/** Resolves the target's open flags. If it has any, addWrites(transaction, flags) joins the commit. */
export async function resolveFlags({target, now, addWrites}) {
  await runTransaction(async transaction => {
    const {docs} = await transaction.get(
      queryFlags(target).where('status', '==', 'open'),
    );
    if (docs.length === 0) {
      return;
    }
    for (const {ref} of docs) {
      // The copy of a private message is kept only until the decision.
      transaction.update(ref, {
        status: 'resolved',
        resolvedAt: now,
        messageText: null,
      });
    }
    addWrites?.(
      transaction,
      docs.map(document => document.data()),
    );
  });
}

/** Resolves the target's flags when no other audit entry records the decision. */
export function resolveAndLogFlags({target, action, now, logAction}) {
  const {targetType, targetId} = target;
  return resolveFlags({
    target,
    now,
    addWrites: (transaction, flags) =>
      logAction(transaction, {
        action,
        // Erasure clears targetUserId, but not targetId.
        targetId: targetType === 'user' ? null : targetId,
        targetUserId: flags[0].targetUserId,
        details: {targetType, flagCount: flags.length},
      }),
  });
}
