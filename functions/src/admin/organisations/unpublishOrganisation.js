import {z} from 'zod';
import {writeMatches} from '../../accounts/writeMatches.js';
import {firestore} from '../../core/firebase.js';
import {readExistingDocument} from '../../core/readExistingDocument.js';
import {createRefusal} from '../../core/refusal.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';

const schema = z.strictObject({orgId: documentIdSchema});

/**
 * Closes a revoked organisation's incidents and deactivates its bins. They can exceed one commit,
 * so the audit entry comes first and a retry continues with the remaining documents.
 */
async function handleUnpublishOrganisation({input: {orgId}, now, logAction}) {
  await runTransaction(async transaction => {
    const organisation = await readExistingDocument(
      transaction,
      `organisations/${orgId}`,
    );
    const {status, name} = organisation.data();
    if (status !== 'revoked') {
      throw createRefusal(
        'status-changed',
        `status is "${status}"; expected "revoked"`,
      );
    }
    logAction(transaction, {
      action: 'organisationUnpublished',
      targetId: orgId,
      details: {name},
    });
  });

  const queryOwned = collectionPath =>
    firestore.collection(collectionPath).where('orgId', '==', orgId);
  await writeMatches(
    queryOwned('incidents').where('status', '==', 'open'),
    (transaction, {ref}) =>
      transaction.update(ref, {status: 'closed', closedAt: now}),
  );
  await writeMatches(
    queryOwned('bins').where('active', '==', true),
    (transaction, {ref}) => transaction.update(ref, {active: false}),
  );
}

export const unpublishOrganisation = defineAdminCallable({
  schema,
  handler: handleUnpublishOrganisation,
});
