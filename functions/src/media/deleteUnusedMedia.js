import {DAY_MS} from '@tidypin/domain';
import {onSchedule} from 'firebase-functions/scheduler';
import {firestore} from '../core/firebase.js';
import {iteratePages} from '../core/iteratePages.js';
import {DEFAULT_OPTIONS} from '../core/options.js';
import {runTransaction} from '../core/runTransaction.js';
import {deleteMediaByKey} from './mediaRecords.js';

const UNUSED_MEDIA_LIFETIME_MS = DAY_MS;
const PAGE_SIZE = 50;

function deleteIfUnused(reference) {
  // A report can claim the upload between the query and this transaction.
  return runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    if (snapshot.get('usedBy') === null) {
      deleteMediaByKey(transaction, reference.id);
    }
  });
}

export async function handleDeleteUnusedMedia({now}) {
  const query = firestore
    .collection('media')
    .where('usedBy', '==', null)
    .where('createdAt', '<', new Date(now - UNUSED_MEDIA_LIFETIME_MS));
  for await (const documents of iteratePages(query, PAGE_SIZE)) {
    await Promise.all(documents.map(document => deleteIfUnused(document.ref)));
  }
}

export const deleteUnusedMedia = onSchedule(
  {...DEFAULT_OPTIONS, schedule: 'every 6 hours', timeoutSeconds: 540},
  () => handleDeleteUnusedMedia({now: new Date()}),
);
