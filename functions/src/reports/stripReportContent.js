import {runTransaction} from '../core/runTransaction.js';
import {deleteMedia} from '../media/mediaRecords.js';
import {assertPublished} from './reportAssertions.js';
import {getReportReference} from './reportState.js';

/**
 * Deletes a report's photos and comment; its status and points stay.
 * addWrites(transaction) adds writes to the same commit.
 */
export async function stripReportContent({reportId, addWrites}) {
  const reference = getReportReference(reportId);
  await runTransaction(async transaction => {
    const report = (await transaction.get(reference)).data();
    assertPublished(report, reportId);
    transaction.update(reference, {
      photoUrls: [],
      cleanPhotoUrl: null,
      comment: null,
    });
    deleteMedia(transaction, [...report.photoUrls, report.cleanPhotoUrl]);
    addWrites(transaction);
  });
}
