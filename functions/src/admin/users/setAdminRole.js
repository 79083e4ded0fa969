import {z} from 'zod';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {changeAdminRole} from './changeAdminRole.js';

const schema = z.strictObject({userId: documentIdSchema, isAdmin: z.boolean()});

async function handleSetAdminRole({input, logAction}) {
  await changeAdminRole({...input, logAction});
}

export const setAdminRole = defineAdminCallable({
  schema,
  handler: handleSetAdminRole,
});
