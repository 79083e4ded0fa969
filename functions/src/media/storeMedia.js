import {MAX_UPLOADS_PER_DAY} from '@tidypin/domain';
import {checkDailyQuota} from '../core/dailyQuota.js';
import {firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';
import {
  getMediaReference,
  getMediaUrl,
  getVariantReference,
  MEDIA_SIZES,
} from './mediaRecords.js';

const UPLOAD_QUOTA = {
  name: 'uploads',
  limit: MAX_UPLOADS_PER_DAY,
  reason: 'upload-limit-reached',
};

/** Stores the result of encodePhoto and returns its URL. A replay keeps the first bytes. */
export async function storeMedia({key, variants, uploaderId, now}) {
  const reference = getMediaReference(key);
  await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    if (snapshot.exists) {
      if (snapshot.get('uploaderId') !== uploaderId) {
        throw createRefusal('photo-key-taken', `media/${key} already exists`);
      }
      return;
    }
    const consumeQuota = await checkDailyQuota(transaction, {
      quota: UPLOAD_QUOTA,
      userId: uploaderId,
      now,
    });
    consumeQuota();
    transaction.create(reference, {uploaderId, usedBy: null, createdAt: now});
    for (const size of MEDIA_SIZES) {
      transaction.set(getVariantReference(key, size), {bytes: variants[size]});
    }
  });
  return getMediaUrl(key);
}
