import {isApplication} from '@tidypin/domain';
import {firestore} from '../core/firebase.js';
import {runTransaction} from '../core/runTransaction.js';
import {syncClaims} from '../core/userAccess.js';
import {queryInvitations} from './invitations.js';
import {queryMembers, writeMembership} from './membership.js';

/** Keeps the bins active, and closes the incidents because no member remains to close them. */
async function dissolveOrganisation(transaction, organisation, now) {
  if (isApplication(organisation.data())) {
    transaction.delete(organisation.ref);
    return;
  }
  const openIncidents = await transaction.get(
    firestore
      .collection('incidents')
      .where('orgId', '==', organisation.id)
      .where('status', '==', 'open'),
  );
  for (const incident of openIncidents.docs) {
    transaction.update(incident.ref, {status: 'closed', closedAt: now});
  }
  transaction.update(organisation.ref, {
    applicantId: null,
    contact: null,
    verified: false,
    status: 'revoked',
    statusReason: null,
  });
}

async function transferOrganisation(transaction, organisation, now) {
  const members = await transaction.get(queryMembers(organisation.id).limit(2));
  const successor = members.docs.find(
    member => member.id !== organisation.get('applicantId'),
  );
  if (successor) {
    // The contact is often the applicant's own address, so it leaves with them.
    transaction.update(organisation.ref, {
      applicantId: successor.id,
      contact: null,
    });
  } else {
    await dissolveOrganisation(transaction, organisation, now);
  }
}

/**
 * Ends a user's membership and deletes their invitations. An applicant's organisation passes to its
 * longest-standing member. Idempotent, and works after the user document has been deleted.
 */
export async function detachMember({userId, now}) {
  const hasProfile = await runTransaction(async transaction => {
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    const invitations = await transaction.get(queryInvitations(userId));
    const organisations = await transaction.get(
      firestore.collection('organisations').where('applicantId', '==', userId),
    );
    if (!organisations.empty) {
      await transferOrganisation(transaction, organisations.docs[0], now);
    }
    for (const invitation of invitations.docs) {
      transaction.delete(invitation.ref);
    }
    if (user.exists) {
      writeMembership(transaction, user, {orgId: null});
    }
    return user.exists;
  });
  if (hasProfile) {
    await syncClaims(userId);
  }
}
