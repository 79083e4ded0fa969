import {AppError} from '../../utils/errors';
import {flushStorage} from '../persistence';
import {selectUserId} from '../sessionSlice';
import {deleteUnusedPhotos} from './photoThunks';
import {lockItem, unlockItem} from './queueActivitySlice';
import {
  createQueueItem,
  getPhotoFileNames,
  INITIAL_RETRY_STATE,
} from './queueItem';
import {selectQueueItem} from './queueSelectors';
import {addItem, removeItems, selectAllItems, updateItem} from './queueSlice';

// Android cannot read back a stored value above about 2 MB; the largest item takes about 5 KB.
export const MAX_QUEUE_ITEM_COUNT = 300;

/** Dispatches `action` and writes the queue, or dispatches rollbackAction and rejects. */
function commitAction(itemId, action, rollbackAction) {
  return async dispatch => {
    dispatch(lockItem(itemId));
    dispatch(action);
    try {
      await dispatch(flushStorage('queue'));
    } catch (error) {
      dispatch(rollbackAction);
      throw error;
    } finally {
      dispatch(unlockItem(itemId));
    }
  };
}

function commitNewItem(reportId, fields) {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!userId) {
      throw new AppError('unauthenticated', 'session.userId is null');
    }
    if (selectAllItems(getState()).length >= MAX_QUEUE_ITEM_COUNT) {
      throw new AppError(
        'queue-full',
        `The queue holds its maximum of ${MAX_QUEUE_ITEM_COUNT} items`,
      );
    }
    const item = {...createQueueItem(userId, reportId), ...fields};
    await dispatch(
      commitAction(item.id, addItem(item), removeItems([item.id])),
    );
  };
}

/**
 * Applies a user's change to the item of reportId, creating it if needed, and makes it due.
 * Resolves once it is stored; rejects and changes nothing otherwise.
 */
export function commitItemChanges(reportId, fields) {
  return async (dispatch, getState) => {
    const item = selectQueueItem(getState(), reportId);
    if (!item) {
      await dispatch(commitNewItem(reportId, fields));
      return;
    }
    const changes = {...fields, ...INITIAL_RETRY_STATE};
    const previousValues = Object.fromEntries(
      Object.keys(changes).map(name => [name, item[name]]),
    );
    await dispatch(
      commitAction(
        item.id,
        updateItem({id: item.id, changes}),
        updateItem({id: item.id, changes: previousValues}),
      ),
    );
    await dispatch(deleteUnusedPhotos(getPhotoFileNames(item)));
  };
}
