import {createSelector} from '@reduxjs/toolkit';
import {selectUserId} from '../sessionSlice';
import {selectActiveItemIds, selectCompletedItems} from './queueActivitySlice';
import {getItemId, isOwnSubmission} from './queueItem';
import {selectAllItems, selectItemById} from './queueSlice';

/** The signed-in user's items, oldest first. */
export const selectQueueItems = createSelector(
  [selectAllItems, selectUserId],
  (items, userId) => items.filter(item => item.userId === userId),
);

export function selectQueueItemCount(state) {
  return selectQueueItems(state).length;
}

export function selectQueueItem(state, reportId) {
  return selectItemById(state, getItemId(selectUserId(state), reportId));
}

/** The queued item of reportId, or else the one that completed in this session. */
export function selectLatestItem(state, reportId) {
  return (
    selectQueueItem(state, reportId) ??
    selectCompletedItems(state).find(item => item.reportId === reportId)
  );
}

/** Returns 'pending', 'uploading' or 'failed', or undefined if reportId is not queued. */
export function selectQueueStatus(state, reportId) {
  const item = selectQueueItem(state, reportId);
  if (!item) {
    return undefined;
  }
  if (item.isFailed) {
    return 'failed';
  }
  return selectActiveItemIds(state).includes(item.id) ? 'uploading' : 'pending';
}

function createDelivery(item, status, result) {
  if (item.isDeleted) {
    return undefined;
  }
  return result
    ? {
        status: 'accepted',
        awardedPoints: result.awardedPoints,
        error: result.error ?? null,
      }
    : {status, awardedPoints: 0, error: item.error};
}

/** Returns `{status, awardedPoints, error}` for a report sent through the queue, or undefined. */
export const selectReportDelivery = createSelector(
  [selectLatestItem, selectQueueStatus],
  (item, status) =>
    item && isOwnSubmission(item)
      ? createDelivery(item, status, item.submissionResult)
      : undefined,
);

/** Like selectReportDelivery. If another cleaner was first, it is accepted with an `error`. */
export const selectCleanupDelivery = createSelector(
  [selectLatestItem, selectQueueStatus],
  (item, status) =>
    item?.cleanup
      ? createDelivery(item, status, item.cleanupResult)
      : undefined,
);
