import {MAX_MEMBER_COUNT} from '@tidypin/domain';
import {firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';

/** Returns the query for an organisation's members, the longest-standing first. */
export function queryMembers(orgId) {
  return firestore
    .collection('users')
    .where('orgId', '==', orgId)
    .orderBy('orgJoinedAt')
    .limit(MAX_MEMBER_COUNT);
}

/** Writes the user's membership; a null orgId ends it. Call syncClaims after the commit. */
export function writeMembership(
  transaction,
  userSnapshot,
  {orgId, joinedAt = null, invitationCode = null},
) {
  const memberRole = orgId ? 'authority' : 'citizen';
  transaction.update(userSnapshot.ref, {
    role: userSnapshot.get('role') === 'admin' ? 'admin' : memberRole,
    orgId,
    orgJoinedAt: joinedAt,
    orgInvitationCode: invitationCode,
  });
}

export function createAlreadyMemberRefusal(userSnapshot) {
  return createRefusal(
    'already-member',
    `users/${userSnapshot.id} already has orgId "${userSnapshot.get('orgId')}"`,
  );
}
