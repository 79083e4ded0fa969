import {randomUUID} from 'node:crypto';
import {firestore} from '../../functions/src/core/firebase';
import {createMedia, getMediaUrl} from '../../functions/src/media/mediaRecords';

/** Stores the result of encodePhoto as an unused upload in one request, and returns its URL. */
export async function seedMedia({variants, uploaderId, now}) {
  const key = `${randomUUID()}.jpg`;
  const batch = firestore.batch();
  createMedia(batch, {key, variants, uploaderId, now});
  await batch.commit();
  return getMediaUrl(key);
}
