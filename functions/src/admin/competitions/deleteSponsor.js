import {z} from 'zod';
import {firestore} from '../../core/firebase.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {deleteMedia} from '../../media/mediaRecords.js';
import {defineAdminCallable} from '../defineAdminCallable.js';

const schema = z.strictObject({sponsorId: documentIdSchema});

async function handleDeleteSponsor({input, logAction}) {
  const reference = firestore.doc(`sponsors/${input.sponsorId}`);
  await runTransaction(async transaction => {
    const sponsor = await transaction.get(reference);
    if (!sponsor.exists) {
      return;
    }
    transaction.delete(reference);
    deleteMedia(transaction, [sponsor.get('logoUrl')]);
    logAction(transaction, {
      action: 'sponsorDeleted',
      targetId: sponsor.id,
      details: {name: sponsor.get('name')},
    });
  });
}

export const deleteSponsor = defineAdminCallable({
  schema,
  handler: handleDeleteSponsor,
});
