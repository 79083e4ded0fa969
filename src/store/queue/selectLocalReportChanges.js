import {createSelector} from '@reduxjs/toolkit';
import {
  selectCompletedItems,
  selectRemovedReportIds,
} from './queueActivitySlice';
import {isOwnSubmission} from './queueItem';
import {selectQueueItems} from './queueSelectors';

/** The user's queued items, then those that completed in this session, one for each report. */
export const selectLatestItems = createSelector(
  [selectQueueItems, selectCompletedItems],
  (queuedItems, completedItems) => [
    ...queuedItems,
    ...completedItems.filter(
      completed => !queuedItems.some(queued => queued.id === completed.id),
    ),
  ],
);

function getReportStatus(item) {
  if (item.submissionStatus === 'accepted') {
    return 'uncleaned';
  }
  return item.isFailed ? 'failed' : 'pending';
}

/** Returns the report of `item` in the shape of a stored one. Once accepted it has photoUrls instead of photoFileNames. */
export function toLocalReport(item) {
  const {photoFileNames, photoUrls = [], ...fields} = item.report;
  const isAccepted = item.submissionStatus === 'accepted';
  return {
    ...fields,
    id: item.reportId,
    isNameHidden: item.isNameHidden,
    photoFileNames: isAccepted ? [] : photoFileNames,
    photoUrls,
    status: getReportStatus(item),
    acceptedAt: item.submissionResult?.acceptedAt ?? null,
  };
}

function hasCleanupOrDeletion(item) {
  return !item.isFailed && (item.isDeleted || item.cleanup !== null);
}

/** What the user did on this phone and a server result may not show yet: new reports, and the ids of cleaned or deleted ones. */
export const selectLocalReportChanges = createSelector(
  [selectLatestItems, selectRemovedReportIds],
  (items, removedReportIds) => ({
    reports: items.filter(isOwnSubmission).map(toLocalReport),
    closedReportIds: [
      ...items.filter(hasCleanupOrDeletion).map(item => item.reportId),
      ...removedReportIds,
    ],
  }),
);
