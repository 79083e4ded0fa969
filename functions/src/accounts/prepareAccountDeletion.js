import {z} from 'zod';
import {assertAnotherAdmin} from '../admin/assertAnotherAdmin.js';
import {requireProfile} from '../core/authorization.js';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';

const schema = z.strictObject({shouldRemoveContent: z.boolean()});

/**
 * Records the user's choice for the erasure that `deleteUser` triggers. It is kept outside the
 * user document, which the erasure deletes first, so that a retry still finds it.
 */
async function handlePrepareAccountDeletion({caller, input}) {
  await firestore.runTransaction(async transaction => {
    if (caller.role === 'admin') {
      await assertAnotherAdmin(transaction, caller.id);
    }
    transaction.set(firestore.doc(`deletionRequests/${caller.id}`), input);
  });
}

export const prepareAccountDeletion = defineCallable({
  schema,
  authorize: requireProfile,
  handler: handlePrepareAccountDeletion,
});
