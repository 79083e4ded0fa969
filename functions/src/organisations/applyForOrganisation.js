import {isDeepStrictEqual} from 'node:util';
import {
  MAX_ORGANISATION_CONTACT_LENGTH,
  MAX_ORGANISATION_NAME_LENGTH,
  MIN_ORGANISATION_CONTACT_LENGTH,
  MIN_ORGANISATION_NAME_LENGTH,
  ORGANISATION_TYPES,
} from '@tidypin/domain';
import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {firestore} from '../core/firebase.js';
import {runTransaction} from '../core/runTransaction.js';
import {syncClaims} from '../core/userAccess.js';
import {createAlreadyMemberRefusal, writeMembership} from './membership.js';
import {getTerritoryFields, territorySchema} from './territory.js';

const schema = z.strictObject({
  name: z
    .string()
    .trim()
    .min(MIN_ORGANISATION_NAME_LENGTH)
    .max(MAX_ORGANISATION_NAME_LENGTH),
  type: z.enum(ORGANISATION_TYPES),
  contact: z
    .string()
    .trim()
    .min(MIN_ORGANISATION_CONTACT_LENGTH)
    .max(MAX_ORGANISATION_CONTACT_LENGTH),
  territoryBBox: territorySchema,
});

function isReplay(organisation, input) {
  return (
    organisation.get('status') === 'pending' &&
    Object.entries(input).every(([field, value]) =>
      isDeepStrictEqual(organisation.get(field), value),
    )
  );
}

/** Creates an application or resubmits a rejected one. A pending one cannot change under review. */
export async function handleApplyForOrganisation({caller, input, now}) {
  const application = {
    ...input,
    ...getTerritoryFields(input.territoryBBox),
    verified: false,
    status: 'pending',
    statusReason: null,
    applicantId: caller.id,
  };

  const orgId = await runTransaction(async transaction => {
    const user = await transaction.get(firestore.doc(`users/${caller.id}`));
    if (!user.get('orgId')) {
      const reference = firestore.collection('organisations').doc();
      transaction.create(reference, {...application, createdAt: now});
      writeMembership(transaction, user, {orgId: reference.id, joinedAt: now});
      return reference.id;
    }
    const organisation = await transaction.get(
      firestore.doc(`organisations/${user.get('orgId')}`),
    );
    if (organisation.get('status') === 'rejected') {
      transaction.update(organisation.ref, application);
    } else if (!isReplay(organisation, input)) {
      throw createAlreadyMemberRefusal(user);
    }
    return organisation.id;
  });
  await syncClaims(caller.id);
  return {orgId};
}

export const applyForOrganisation = defineCallable({
  schema,
  handler: handleApplyForOrganisation,
});
