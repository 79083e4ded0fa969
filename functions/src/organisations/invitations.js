import {randomInt} from 'node:crypto';
import {INVITATION_CODE_LENGTH, normalizeInvitationCode} from '@tidypin/domain';
import {z} from 'zod';
import {firestore} from '../core/firebase.js';
import {documentIdSchema} from '../core/schemas.js';

// 32 characters, without the look-alikes 0, O, 1 and I, give a code 50 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

export const invitationInputSchema = z.strictObject({
  code: z.string().transform(normalizeInvitationCode).pipe(documentIdSchema),
});

export function generateInvitationCode() {
  return Array.from(
    {length: INVITATION_CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

export function queryInvitations(creatorId) {
  return firestore
    .collection('invitations')
    .where('creatorId', '==', creatorId);
}

export function isInvitationOpen(snapshot, now) {
  return snapshot.exists && snapshot.get('expiresAt').toDate() > now;
}
