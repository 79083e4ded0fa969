import {MAX_MEMBER_COUNT} from '@tidypin/domain';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';
import {runTransaction} from '../core/runTransaction.js';
import {syncClaims} from '../core/userAccess.js';
import {invitationInputSchema, isInvitationOpen} from './invitations.js';
import {
  createAlreadyMemberRefusal,
  queryMembers,
  writeMembership,
} from './membership.js';

async function readInvitation(transaction, code, now) {
  const invitation = await transaction.get(
    firestore.doc(`invitations/${code}`),
  );
  if (isInvitationOpen(invitation, now)) {
    const organisation = await transaction.get(
      firestore.doc(`organisations/${invitation.get('orgId')}`),
    );
    if (organisation.get('verified')) {
      return invitation;
    }
  }
  throw createRefusal(
    'invitation-invalid',
    'code is unknown, used or expired, or its organisation is not verified',
  );
}

async function assertBelowMemberLimit(transaction, orgId) {
  const snapshot = await transaction.get(queryMembers(orgId).count());
  if (snapshot.data().count >= MAX_MEMBER_COUNT) {
    throw createRefusal(
      'member-limit-reached',
      `organisations/${orgId} has ${MAX_MEMBER_COUNT} members`,
    );
  }
}

export async function handleRedeemInvitation({caller, input: {code}, now}) {
  const orgId = await runTransaction(async transaction => {
    const user = await transaction.get(firestore.doc(`users/${caller.id}`));
    if (user.get('orgInvitationCode') === code) {
      return user.get('orgId');
    }
    if (user.get('orgId')) {
      throw createAlreadyMemberRefusal(user);
    }
    const invitation = await readInvitation(transaction, code, now);
    await assertBelowMemberLimit(transaction, invitation.get('orgId'));

    transaction.delete(invitation.ref);
    writeMembership(transaction, user, {
      orgId: invitation.get('orgId'),
      joinedAt: now,
      invitationCode: code,
    });
    return invitation.get('orgId');
  });
  await syncClaims(caller.id);
  return {orgId};
}

export const redeemInvitation = defineCallable({
  schema: invitationInputSchema,
  handler: handleRedeemInvitation,
});
