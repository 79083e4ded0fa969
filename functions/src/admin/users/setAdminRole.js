import {z} from 'zod';
import {firestore} from '../../core/firebase.js';
import {readExistingDocument} from '../../core/readExistingDocument.js';
import {createRefusal} from '../../core/refusal.js';
import {documentIdSchema} from '../../core/schemas.js';
import {syncClaims} from '../../core/userAccess.js';
import {assertAnotherAdmin} from '../assertAnotherAdmin.js';
import {defineAdminCallable} from '../defineAdminCallable.js';

const schema = z.strictObject({userId: documentIdSchema, isAdmin: z.boolean()});

async function handleSetAdminRole({input, logAction}) {
  const {userId, isAdmin} = input;

  await firestore.runTransaction(async transaction => {
    const user = await readExistingDocument(transaction, `users/${userId}`);
    if ((user.get('role') === 'admin') === isAdmin) {
      return;
    }
    if (!isAdmin) {
      await assertAnotherAdmin(transaction, userId);
    } else if (user.get('isSuspended')) {
      throw createRefusal('user-suspended', `users/${userId} is suspended`);
    }
    const baseRole = user.get('orgId') ? 'authority' : 'citizen';
    transaction.update(user.ref, {role: isAdmin ? 'admin' : baseRole});
    logAction(transaction, {
      action: isAdmin ? 'adminGranted' : 'adminRevoked',
      targetUserId: userId,
    });
  });
  await syncClaims(userId);
}

export const setAdminRole = defineAdminCallable({
  schema,
  handler: handleSetAdminRole,
});
