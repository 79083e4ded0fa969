import {classifyError} from '../../utils/errors';
import {api} from '../api';
import {getFailureChanges} from './getFailureChanges';
import {getPendingStages} from './getPendingStages';
import {purgeItems} from './itemThunks';
import {
  activateItem,
  addCompletedItem,
  deactivateItem,
  selectIsItemLocked,
} from './queueActivitySlice';
import {selectItemById, updateItem} from './queueSlice';
import {STAGE_HANDLERS} from './stageHandlers';

const UPLOAD_TIMEOUT_MS = 90_000;
const CALL_TIMEOUT_MS = 30_000;

const USER_FIELDS = ['report', 'update', 'cleanup', 'isDeleted'];

/** Makes one attempt: runs the item's stages until it completes, fails, is locked or `connection` closes. */
export function processItem(itemId, {connection, onConflict}) {
  return async (dispatch, getState) => {
    const getItem = () => selectItemById(getState(), itemId);
    const refreshReports = () => dispatch(api.util.invalidateTags(['Reports']));
    let hasFailed = false;

    function isRunnable() {
      const item = getItem();
      return (
        item && connection.isOpen() && !selectIsItemLocked(getState(), item)
      );
    }

    function getNextStage() {
      return !hasFailed && isRunnable() ? getPendingStages(getItem())[0] : null;
    }

    function recordFailure(sentItem, error) {
      const item = getItem();
      // Time offline or signed out is not an attempt, nor is a request that the user has superseded.
      const isAttempt =
        connection.isOpen() &&
        USER_FIELDS.every(name => item?.[name] === sentItem[name]);
      if (isAttempt) {
        const changes = getFailureChanges(item, error, Date.now());
        dispatch(updateItem({id: itemId, changes}));
      }
    }

    async function runNextStage() {
      const stage = getNextStage();
      if (!stage) {
        return;
      }
      const item = getItem();
      const isUpload = stage.type === 'upload';
      const timeoutMs = isUpload ? UPLOAD_TIMEOUT_MS : CALL_TIMEOUT_MS;
      try {
        const changes = await STAGE_HANDLERS[stage.type]({
          item,
          stage,
          getItem,
          dispatch,
          onConflict,
          sendRequest: request => connection.sendRequest(request, timeoutMs),
        });
        dispatch(updateItem({id: itemId, changes}));
        // The last stage's refresh follows the item's completion.
        if (!isUpload && getNextStage()) {
          refreshReports();
        }
      } catch (error) {
        hasFailed = true;
        recordFailure(item, classifyError(error));
      }
    }

    dispatch(activateItem(itemId));
    for (let stage = getNextStage(); stage; stage = getNextStage()) {
      await (stage.type === 'upload'
        ? runNextStage()
        : connection.runExclusively(runNextStage));
    }
    const item = getItem();
    if (isRunnable() && getPendingStages(item).length === 0) {
      dispatch(addCompletedItem({...item, completedAt: Date.now()}));
      // Only a result requested after completedAt replaces the item, whose change may have been refused.
      refreshReports();
      await dispatch(purgeItems([item]));
    }
    dispatch(deactivateItem(itemId));
  };
}
