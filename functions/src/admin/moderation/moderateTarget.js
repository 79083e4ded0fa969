import {ABUSE_REASONS, MODERATION_ACTIONS} from '@tidypin/domain';
import {z} from 'zod';
import {createTargetSchema} from '../../flags/targetSchema.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {setSuspension} from '../users/setSuspension.js';
import {readContributorIds} from './readContributorIds.js';
import {removeContent} from './removeContent.js';
import {resolveAndLogFlags, resolveFlags} from './resolveFlags.js';

const schema = createTargetSchema(targetType => ({
  actions: z
    .array(z.enum(MODERATION_ACTIONS[targetType]))
    .min(1)
    .max(MODERATION_ACTIONS[targetType].length),
  reason: z.enum(ABUSE_REASONS[targetType]),
}));

/**
 * Each action commits with its own audit entry and is skipped if already applied, so a retry
 * completes an interrupted call. Flags are resolved last, so the target stays queued until then.
 */
async function handleModerateTarget({input, now, logAction}) {
  const {actions, reason} = input;
  const {authorId, cleanerId} = await readContributorIds(input);

  const suspendContributor = userId =>
    Boolean(userId) &&
    setSuspension({userId, isSuspended: true, reason, now, logAction});
  // Removal comes last, because it deletes the contributions that identify the users.
  const steps = {
    suspendAuthor: () => suspendContributor(authorId),
    suspendCleaner: () => suspendContributor(cleanerId),
    removeContent: () =>
      removeContent({input, authorId, cleanerId, now, logAction}),
  };
  const appliedActions = [];
  for (const [action, applyAction] of Object.entries(steps)) {
    if (actions.includes(action) && (await applyAction())) {
      appliedActions.push(action);
    }
  }

  if (appliedActions.length > 0) {
    await resolveFlags({target: input, now});
  } else {
    await resolveAndLogFlags({
      target: input,
      action: 'flagsResolved',
      now,
      logAction,
    });
  }
  return {appliedActions};
}

export const moderateTarget = defineAdminCallable({
  schema,
  handler: handleModerateTarget,
});
