import {MAX_SPONSOR_COUNT, MAX_SPONSOR_NAME_LENGTH} from '@tidypin/domain';
import {z} from 'zod';
import {firestore} from '../../core/firebase.js';
import {readExistingDocument} from '../../core/readExistingDocument.js';
import {createRefusal} from '../../core/refusal.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {
  claimMedia,
  deleteMedia,
  verifyMediaUrl,
} from '../../media/mediaRecords.js';
import {mediaUrlSchema} from '../../media/mediaUrlSchema.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {hasFields} from '../hasFields.js';
import {querySponsors} from './querySponsors.js';

const schema = z.strictObject({
  sponsorId: documentIdSchema,
  competitionId: documentIdSchema,
  name: z.string().trim().min(1).max(MAX_SPONSOR_NAME_LENGTH),
  logoUrl: mediaUrlSchema,
});

async function assertWithinSponsorLimit(
  transaction,
  {competitionId, sponsorId},
) {
  const {docs} = await transaction.get(querySponsors(competitionId));
  if (docs.filter(({id}) => id !== sponsorId).length >= MAX_SPONSOR_COUNT) {
    throw createRefusal(
      'sponsor-limit-reached',
      `competitions/${competitionId} already has ${MAX_SPONSOR_COUNT} sponsors`,
      {max: MAX_SPONSOR_COUNT},
    );
  }
}

async function handleSaveSponsor({caller, input, logAction}) {
  const {sponsorId, competitionId, name} = input;
  const reference = firestore.doc(`sponsors/${sponsorId}`);

  await runTransaction(async transaction => {
    await readExistingDocument(transaction, `competitions/${competitionId}`);
    await assertWithinSponsorLimit(transaction, input);
    const sponsor = await transaction.get(reference);
    if (hasFields(sponsor, {name, competitionId, logoUrl: input.logoUrl})) {
      return;
    }

    let logoUrl = sponsor.get('logoUrl') ?? null;
    if (input.logoUrl !== logoUrl) {
      const previousLogoUrl = logoUrl;
      logoUrl = await verifyMediaUrl(transaction, {
        url: input.logoUrl,
        uploaderId: caller.id,
        field: 'logoUrl',
      });
      claimMedia(transaction, [logoUrl], reference.path);
      deleteMedia(transaction, [previousLogoUrl]);
    }
    transaction.set(reference, {name, competitionId, logoUrl});
    logAction(transaction, {
      action: sponsor.exists ? 'sponsorUpdated' : 'sponsorCreated',
      targetId: sponsorId,
      details: {name},
    });
  });
}

export const saveSponsor = defineAdminCallable({
  schema,
  handler: handleSaveSponsor,
});
