import {MAX_UPLOADS_PER_DAY} from '@tidypin/domain';
import {checkDailyQuota} from '../core/dailyQuota.js';
import {firestore} from '../core/firebase.js';
import {createRefusal} from '../core/refusal.js';
import {runTransaction} from '../core/runTransaction.js';
import {createMedia, getMediaReference, getMediaUrl} from './mediaRecords.js';

const UPLOAD_QUOTA = {
  name: 'uploads',
  limit: MAX_UPLOADS_PER_DAY,
  reason: 'upload-limit-reached',
};

/** Stores the result of encodePhoto and returns its URL. A replay keeps the first bytes. */
export async function storeMedia({key, variants, uploaderId, now}) {
  await runTransaction(async transaction => {
    const [snapshot, uploader] = await transaction.getAll(
      getMediaReference(key),
      firestore.doc(`users/${uploaderId}`),
    );
    // An erasure that began while the photo was encoded would miss it.
    if (!uploader.exists) {
      throw createRefusal('profile-missing', `users/${uploaderId} was deleted`);
    }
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
    createMedia(transaction, {key, variants, uploaderId, now});
  });
  return getMediaUrl(key);
}
