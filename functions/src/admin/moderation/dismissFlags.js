import {createTargetSchema} from '../../flags/targetSchema.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {resolveFlags} from './resolveFlags.js';

export async function handleDismissFlags({input, now, logAction}) {
  const {targetType, targetId} = input;
  await resolveFlags({
    target: input,
    now,
    addWrites: (transaction, flags) =>
      logAction(transaction, {
        action: 'flagsDismissed',
        // Erasure clears targetUserId, but not targetId.
        targetId: targetType === 'user' ? null : targetId,
        targetUserId: flags[0].targetUserId,
        details: {targetType, flagCount: flags.length},
      }),
  });
}

export const dismissFlags = defineAdminCallable({
  schema: createTargetSchema(),
  handler: handleDismissFlags,
});
