import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {invitationInputSchema} from './invitations.js';

/** Ignores a code that is not the caller's, so the result does not reveal whether it exists. */
async function handleCancelInvitation({caller, input}) {
  const invitation = await firestore.doc(`invitations/${input.code}`).get();
  if (invitation.get('creatorId') === caller.id) {
    await invitation.ref.delete();
  }
}

export const cancelInvitation = defineCallable({
  schema: invitationInputSchema,
  handler: handleCancelInvitation,
});
