import {deleteMediaByKey} from '../media/mediaRecords.js';
import {getReportReference} from '../reports/reportState.js';
import {queryByUser} from './queryByUser.js';
import {writeMatches} from './writeMatches.js';

// A transaction is limited to 10 MiB, and a photo takes up to 1 MiB.
const PHOTOS_PER_TRANSACTION = 8;

function getAnonymousFields({isReporter, isCleaner}, shouldRemoveContent) {
  return {
    ...(isReporter && {reporterId: null}),
    ...(isReporter && shouldRemoveContent && {photoUrls: [], comment: null}),
    ...(isCleaner && {cleanerId: null}),
    ...(isCleaner && shouldRemoveContent && {cleanPhotoUrl: null}),
  };
}

/**
 * Unlinks a user from their reports, cleanups and photos; shared counters stay as they are.
 * shouldRemoveContent also deletes their photos and comments, but not a sponsor logo they uploaded.
 */
export async function anonymizeReports(userId, shouldRemoveContent) {
  await writeMatches(
    queryByUser('contributions', 'userId', userId),
    (transaction, contribution) => {
      transaction.update(
        getReportReference(contribution.get('reportId')),
        getAnonymousFields(contribution.data(), shouldRemoveContent),
      );
      transaction.delete(contribution.ref);
    },
  );
  await writeMatches(
    queryByUser('media', 'uploaderId', userId),
    (transaction, media) => {
      const usedBy = media.get('usedBy');
      if (!usedBy || (shouldRemoveContent && usedBy.startsWith('reports/'))) {
        deleteMediaByKey(transaction, media.id);
      } else {
        transaction.update(media.ref, {uploaderId: null});
      }
    },
    PHOTOS_PER_TRANSACTION,
  );
}
