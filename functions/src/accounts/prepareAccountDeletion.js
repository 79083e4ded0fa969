import {z} from 'zod';
import {createActionLogger} from '../admin/defineAdminCallable.js';
import {changeAdminRole} from '../admin/users/changeAdminRole.js';
import {requireProfile} from '../core/authorization.js';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';

const schema = z.strictObject({shouldRemoveContent: z.boolean()});

/**
 * Records the user's choice for the erasure that `deleteUser` triggers. It is kept outside the
 * user document, which the erasure deletes first, so that a retry still finds it.
 */
async function handlePrepareAccountDeletion({caller, input, now}) {
  // The role ends here and not with the erasure, so two admins cannot each count the other as remaining.
  if (caller.role === 'admin') {
    await changeAdminRole({
      userId: caller.id,
      isAdmin: false,
      logAction: createActionLogger(caller.id, now),
    });
  }
  await firestore.doc(`deletionRequests/${caller.id}`).set(input);
}

export const prepareAccountDeletion = defineCallable({
  schema,
  authorize: requireProfile,
  handler: handlePrepareAccountDeletion,
});
