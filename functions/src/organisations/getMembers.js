import {serializeTimestamps} from '@tidypin/domain';
import {defineCallable} from '../core/defineCallable.js';
import {isInvitationOpen, queryInvitations} from './invitations.js';
import {queryMembers} from './membership.js';
import {requireMember} from './requireVerifiedMember.js';

/** A member sees only their own codes, so a removed member knows none that still works. */
async function handleGetMembers({caller, now}) {
  const [members, invitations] = await Promise.all([
    queryMembers(caller.orgId).get(),
    queryInvitations(caller.id).get(),
  ]);
  return serializeTimestamps({
    members: members.docs.map(member => ({
      userId: member.id,
      displayName: member.get('displayName'),
      joinedAt: member.get('orgJoinedAt'),
    })),
    invitations: invitations.docs
      .filter(invitation => isInvitationOpen(invitation, now))
      .map(invitation => ({
        code: invitation.id,
        expiresAt: invitation.get('expiresAt'),
      }))
      .sort(
        (first, second) =>
          second.expiresAt.toMillis() - first.expiresAt.toMillis(),
      ),
  });
}

export const getMembers = defineCallable({
  authorize: requireMember,
  handler: handleGetMembers,
});
