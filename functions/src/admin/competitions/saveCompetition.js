import {
  MAX_COMPETITION_PRIZES_LENGTH,
  MAX_COMPETITION_RULES_LENGTH,
  MAX_COMPETITION_TITLE_LENGTH,
} from '@tidypin/domain';
import {z} from 'zod';
import {serializeDocument} from '../../core/documents.js';
import {firestore} from '../../core/firebase.js';
import {createRefusal} from '../../core/refusal.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {hasFields} from '../hasFields.js';
import {resolveSchedule} from './resolveSchedule.js';

// endAt is the following midnight, and a Firestore timestamp ends with the year 9999.
const MAX_END_DATE = '9999-12-30';

/** A blank or absent text is stored as null. */
function createOptionalTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .transform(text => text || null)
    .nullable()
    .default(null);
}

const schema = z
  .strictObject({
    competitionId: documentIdSchema,
    title: z.string().trim().min(1).max(MAX_COMPETITION_TITLE_LENGTH),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    rules: createOptionalTextSchema(MAX_COMPETITION_RULES_LENGTH),
    prizes: createOptionalTextSchema(MAX_COMPETITION_PRIZES_LENGTH),
  })
  .refine(
    ({startDate, endDate}) => startDate <= endDate && endDate <= MAX_END_DATE,
    {
      path: ['endDate'],
      message: `expected a day from startDate to ${MAX_END_DATE}`,
    },
  );

/** Stored competitions are disjoint, so only the last other one to start before endAt can overlap. */
async function assertNoOverlap(transaction, competitionId, {startAt, endAt}) {
  const {docs} = await transaction.get(
    firestore
      .collection('competitions')
      .where('startAt', '<', endAt)
      .orderBy('startAt', 'desc')
      .limit(2),
  );
  const other = docs.find(document => document.id !== competitionId);
  if (other && other.get('endAt').toDate() > startAt) {
    throw createRefusal(
      'competition-overlap',
      `The dates overlap those of ${other.ref.path}`,
      {title: other.get('title')},
    );
  }
}

export async function handleSaveCompetition({input, now, logAction}) {
  const {competitionId, title, rules, prizes} = input;
  const reference = firestore.doc(`competitions/${competitionId}`);

  await runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    const stored = snapshot.exists ? serializeDocument(snapshot) : null;
    const schedule = resolveSchedule(input, stored, now);
    const fields = {title, rules, prizes, ...schedule};
    if (hasFields(snapshot, fields)) {
      return;
    }
    await assertNoOverlap(transaction, competitionId, schedule);

    transaction.set(reference, fields);
    logAction(transaction, {
      action: stored ? 'competitionUpdated' : 'competitionCreated',
      targetId: competitionId,
      details: {name: title},
    });
  });
}

export const saveCompetition = defineAdminCallable({
  schema,
  handler: handleSaveCompetition,
});
