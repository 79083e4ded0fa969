import {ABUSE_REASONS} from '@tidypin/domain';
import {z} from 'zod';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {setSuspension} from './setSuspension.js';

const schema = z.strictObject({
  userId: documentIdSchema,
  reason: z.enum(ABUSE_REASONS.user),
});

async function handleSuspendUser({input, now, logAction}) {
  await setSuspension({...input, isSuspended: true, now, logAction});
}

export const suspendUser = defineAdminCallable({
  schema,
  handler: handleSuspendUser,
});
