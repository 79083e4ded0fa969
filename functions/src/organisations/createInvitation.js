import {
  DAY_MS,
  INVITATION_LIFETIME_DAYS,
  MAX_OPEN_INVITATION_COUNT,
} from '@tidypin/domain';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';
import {runTransaction} from '../core/runTransaction.js';
import {
  generateInvitationCode,
  isInvitationOpen,
  queryInvitations,
} from './invitations.js';
import {requireVerifiedMember} from './requireVerifiedMember.js';

export function handleCreateInvitation({caller, now}) {
  const code = generateInvitationCode();
  const expiresAt = new Date(now.getTime() + INVITATION_LIFETIME_DAYS * DAY_MS);

  return runTransaction(async transaction => {
    const {docs, size} = await transaction.get(queryInvitations(caller.id));
    const expiredInvitations = docs.filter(
      invitation => !isInvitationOpen(invitation, now),
    );
    if (size - expiredInvitations.length >= MAX_OPEN_INVITATION_COUNT) {
      throw createRefusal(
        'invitation-limit-reached',
        `users/${caller.id} has ${MAX_OPEN_INVITATION_COUNT} open invitations`,
      );
    }
    for (const invitation of expiredInvitations) {
      transaction.delete(invitation.ref);
    }
    transaction.create(firestore.doc(`invitations/${code}`), {
      orgId: caller.orgId,
      creatorId: caller.id,
      createdAt: now,
      expiresAt,
    });
    return {code, expiresAt: expiresAt.toISOString()};
  });
}

export const createInvitation = defineCallable({
  authorize: requireVerifiedMember,
  handler: handleCreateInvitation,
});
