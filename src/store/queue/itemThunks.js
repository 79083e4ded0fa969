import {flushStorage} from '../persistence';
import {commitItemChanges} from './commitItemChanges';
import {getPendingStages} from './getPendingStages';
import {deleteUnusedPhotos} from './photoThunks';
import {
  getPhotoFileNames,
  getStoredReportFields,
  INITIAL_RETRY_STATE,
} from './queueItem';
import {selectLatestItem, selectQueueItem} from './queueSelectors';
import {addItem, removeItems, selectAllItems, updateItem} from './queueSlice';

/** Removes `items` from the queue and deletes their local photos. */
export function purgeItems(items) {
  return dispatch => {
    dispatch(removeItems(items.map(item => item.id)));
    return dispatch(deleteUnusedPhotos(items.flatMap(getPhotoFileNames)));
  };
}

/** Rejects and keeps `item` if its removal cannot be stored, as the next launch would send it. */
function commitRemoval(item) {
  return async dispatch => {
    dispatch(removeItems([item.id]));
    try {
      await dispatch(flushStorage('queue'));
    } catch (error) {
      dispatch(addItem(item));
      throw error;
    }
    await dispatch(deleteUnusedPhotos(getPhotoFileNames(item)));
  };
}

export function retryQueueItem(reportId) {
  return (dispatch, getState) => {
    const item = selectQueueItem(getState(), reportId);
    if (item) {
      dispatch(updateItem({id: item.id, changes: INITIAL_RETRY_STATE}));
    }
  };
}

/** After a submission attempt the report may be stored, so the item stays to call removeReport. */
export function deleteQueuedReport(reportId) {
  return async (dispatch, getState) => {
    const item = selectLatestItem(getState(), reportId);
    if (item?.submissionStatus === 'unsent') {
      await dispatch(commitRemoval(item));
    } else if (item) {
      await dispatch(
        commitItemChanges(reportId, {
          ...(item.completedAt && getStoredReportFields(item.report, item)),
          isDeleted: true,
        }),
      );
    }
  };
}

/** Drops a cleanup that has not been accepted, and keeps the rest of its item. */
export function deleteQueuedCleanup(reportId) {
  return async (dispatch, getState) => {
    const item = selectQueueItem(getState(), reportId);
    if (!item) {
      return;
    }
    const hasOtherStages =
      getPendingStages({...item, cleanup: null}).length > 0;
    await dispatch(
      hasOtherStages
        ? commitItemChanges(reportId, {cleanup: null})
        : commitRemoval(item),
    );
  };
}

/** Erases the items and queued photos of a deleted account. It never rejects. */
export function eraseUserQueue(userId) {
  return (dispatch, getState) =>
    dispatch(
      purgeItems(
        selectAllItems(getState()).filter(item => item.userId === userId),
      ),
    );
}
