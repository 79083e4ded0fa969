import {z} from 'zod';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {setSuspension} from './setSuspension.js';

const schema = z.strictObject({userId: documentIdSchema});

async function handleReinstateUser({input, now, logAction}) {
  await setSuspension({...input, isSuspended: false, now, logAction});
}

export const reinstateUser = defineAdminCallable({
  schema,
  handler: handleReinstateUser,
});
