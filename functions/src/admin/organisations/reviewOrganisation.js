import {getNextStatuses, MAX_STATUS_REASON_LENGTH} from '@tidypin/domain';
import {z} from 'zod';
import {readExistingDocument} from '../../core/readExistingDocument.js';
import {createRefusal} from '../../core/refusal.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';

const ACTIONS_BY_STATUS = {
  verified: 'organisationVerified',
  rejected: 'organisationRejected',
  revoked: 'organisationRevoked',
};

const schema = z.discriminatedUnion('status', [
  z.strictObject({orgId: documentIdSchema, status: z.literal('verified')}),
  z.strictObject({
    orgId: documentIdSchema,
    status: z.enum(['rejected', 'revoked']),
    reason: z.string().trim().min(1).max(MAX_STATUS_REASON_LENGTH),
  }),
]);

/** Rules and callables read `verified` on each request, so no member's claims need to change. */
export async function handleReviewOrganisation({input, logAction}) {
  const {orgId, status, reason = null} = input;
  await runTransaction(async transaction => {
    const organisation = await readExistingDocument(
      transaction,
      `organisations/${orgId}`,
    );
    const currentStatus = organisation.get('status');
    if (currentStatus === status) {
      return;
    }
    if (!getNextStatuses(organisation.data()).includes(status)) {
      throw createRefusal(
        'status-changed',
        `status cannot change from "${currentStatus}" to "${status}"`,
      );
    }
    transaction.update(organisation.ref, {
      status,
      statusReason: reason,
      verified: status === 'verified',
    });
    // `reason` is free text that may name a person, so it stays out of the log.
    logAction(transaction, {
      action: ACTIONS_BY_STATUS[status],
      targetId: orgId,
      details: {name: organisation.get('name')},
    });
  });
}

export const reviewOrganisation = defineAdminCallable({
  schema,
  handler: handleReviewOrganisation,
});
