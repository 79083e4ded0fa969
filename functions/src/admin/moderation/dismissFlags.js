import {createTargetSchema} from '../../flags/targetSchema.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {resolveAndLogFlags} from './resolveFlags.js';

export async function handleDismissFlags({input, now, logAction}) {
  await resolveAndLogFlags({
    target: input,
    action: 'flagsDismissed',
    now,
    logAction,
  });
}

export const dismissFlags = defineAdminCallable({
  schema: createTargetSchema(),
  handler: handleDismissFlags,
});
