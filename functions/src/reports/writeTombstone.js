import {deleteMedia} from '../media/mediaRecords.js';
import {writeReportState} from './reportState.js';

/** Replaces `state` with a tombstone, which reverses its points and counters, and deletes its photos. */
export async function writeTombstone(transaction, {state, reportId, now}) {
  await writeReportState(transaction, state, {
    report: {clientId: reportId, status: 'removed', removedAt: now},
    contributions: [],
  });
  deleteMedia(transaction, state.report?.photoUrls ?? []);
}
