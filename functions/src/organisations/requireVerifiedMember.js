import {requireActiveUser} from '../core/authorization.js';
import {firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';

/** Returns the caller with `organisation`, which is `{id, ...organisationDocument}`. */
export async function requireMember(authData) {
  const user = await requireActiveUser(authData);
  if (!user.orgId) {
    throw createRefusal('member-required', `users/${user.id} has no orgId`);
  }
  const snapshot = await firestore.doc(`organisations/${user.orgId}`).get();
  return {...user, organisation: {id: snapshot.id, ...snapshot.data()}};
}

export async function requireVerifiedMember(authData) {
  const member = await requireMember(authData);
  const {id, verified, status} = member.organisation;
  if (!verified) {
    throw createRefusal(
      'organisation-unverified',
      `organisations/${id} has status "${status}"; expected "verified"`,
    );
  }
  return member;
}
