import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';
import {documentIdSchema} from '../core/schemas.js';
import {detachMember} from './detachMember.js';
import {requireMember} from './requireVerifiedMember.js';

/** Ignores a user who is not a member, so that a replay succeeds. */
async function handleRemoveMember({caller, input: {userId}, now}) {
  if (caller.organisation.applicantId !== caller.id) {
    throw createRefusal(
      'applicant-required',
      `users/${caller.id} is not the applicant of organisations/${caller.orgId}`,
    );
  }
  const user = await firestore.doc(`users/${userId}`).get();
  if (user.get('orgId') === caller.orgId) {
    await detachMember({userId, now});
  }
}

export const removeMember = defineCallable({
  schema: z.strictObject({userId: documentIdSchema}),
  authorize: requireMember,
  handler: handleRemoveMember,
});
