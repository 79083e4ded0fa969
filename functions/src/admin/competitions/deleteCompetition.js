import {getCompetitionStatus} from '@tidypin/domain';
import {z} from 'zod';
import {serializeDocument} from '../../core/documents.js';
import {firestore} from '../../core/firebase.js';
import {createRefusal} from '../../core/refusal.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {deleteMedia} from '../../media/mediaRecords.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {querySponsors} from './querySponsors.js';

const schema = z.strictObject({competitionId: documentIdSchema});

async function handleDeleteCompetition({input, now, logAction}) {
  const {competitionId} = input;
  const reference = firestore.doc(`competitions/${competitionId}`);

  await runTransaction(async transaction => {
    const competition = await transaction.get(reference);
    if (!competition.exists) {
      return;
    }
    const status = getCompetitionStatus(serializeDocument(competition), now);
    if (status !== 'upcoming') {
      throw createRefusal(
        'competition-started',
        `${reference.path} is ${status}; expected upcoming`,
      );
    }
    const sponsors = await transaction.get(querySponsors(competitionId));

    for (const sponsor of sponsors.docs) {
      transaction.delete(sponsor.ref);
      deleteMedia(transaction, [sponsor.get('logoUrl')]);
    }
    transaction.delete(reference);
    logAction(transaction, {
      action: 'competitionDeleted',
      targetId: competitionId,
      details: {name: competition.get('title')},
    });
  });
}

export const deleteCompetition = defineAdminCallable({
  schema,
  handler: handleDeleteCompetition,
});
