import {z} from 'zod';
import {firestore} from '../../core/firebase.js';
import {readExistingDocument} from '../../core/readExistingDocument.js';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {describeUsers} from './describeUsers.js';

const schema = z.strictObject({userId: documentIdSchema});

async function handleGetUserDetails({input}) {
  const snapshot = await readExistingDocument(
    firestore,
    `users/${input.userId}`,
  );
  const [user] = await describeUsers([snapshot]);
  return user;
}

export const getUserDetails = defineAdminCallable({
  schema,
  handler: handleGetUserDetails,
});
