import {onDocumentUpdated} from 'firebase-functions/firestore';
import {DEFAULT_OPTIONS} from '../core/options.js';
import {sendNotification} from './sendNotification.js';

export async function handleContributionUpdated({before, after}) {
  const isNewlyCleaned =
    before.status === 'uncleaned' && after.status === 'cleaned';
  if (!isNewlyCleaned || after.isCleaner) {
    return;
  }
  // There is no actorId, because the cleaner can hide their name later.
  await sendNotification({
    userId: after.userId,
    type: 'reportCleaned',
    targetId: after.reportId,
    eventId: after.reportId,
  });
}

/** It observes the reporter's contribution, because a report with a hidden name has no reporterId. */
export const notifyReportCleaned = onDocumentUpdated(
  {...DEFAULT_OPTIONS, document: 'contributions/{contributionId}', retry: true},
  ({data}) =>
    handleContributionUpdated({
      before: data.before.data(),
      after: data.after.data(),
    }),
);
