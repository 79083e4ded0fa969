import {subscribeToAccount} from '../../services/firebase/accounts';
import {isSignedInAs} from '../../services/firebase/isSignedInAs';
import {selectForegroundCount, selectIsOnline} from '../deviceSlice';
import {selectUserId} from '../sessionSlice';
import {createConnection} from './createConnection';
import {MAX_RETRY_DELAY_MS} from './getFailureChanges';
import {processItem} from './processItem';
import {selectActiveItemIds, selectIsItemLocked} from './queueActivitySlice';
import {selectQueueItems} from './queueSelectors';

// More would share a slow uplink until every upload timed out.
const MAX_ACTIVE_ITEM_COUNT = 3;

// Timers do not run in the background, so a return to the foreground also starts due items.
const TRIGGER_SELECTORS = [
  selectQueueItems,
  selectIsOnline,
  selectForegroundCount,
  state => state.queueActivity,
];

function selectIdleItems(state) {
  const activeItemIds = selectActiveItemIds(state);
  return selectQueueItems(state).filter(
    item =>
      !item.isFailed &&
      !activeItemIds.includes(item.id) &&
      !selectIsItemLocked(state, item),
  );
}

function getDelayMs(item, now) {
  const delayMs = Math.max(0, item.nextAttemptAt - now);
  // A longer delay means that the phone's clock was set back.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : delayMs;
}

/**
 * Sends the queue of userId whenever an item is due, and returns the function that stops it.
 * onConflict(stageType, reportId) reports a stage that was dropped because the report is already cleaned.
 */
export function startQueueRunner({store, services, userId, onConflict}) {
  let connection = null;
  let triggerValues = [];
  let isStartingItems = false;
  let retryTimer;

  function closeConnection() {
    connection?.close();
    connection = null;
  }

  function startDueItems(state) {
    const idleItems = selectIdleItems(state);
    const now = Date.now();
    const delays = idleItems.map(item => getDelayMs(item, now));
    const freeSlotCount =
      MAX_ACTIVE_ITEM_COUNT - selectActiveItemIds(state).length;
    const dueItems = idleItems.filter((_, index) => delays[index] === 0);

    connection ??= createConnection(services, userId);
    isStartingItems = true;
    for (const item of dueItems.slice(0, freeSlotCount)) {
      store.dispatch(processItem(item.id, {connection, onConflict}));
    }
    isStartingItems = false;

    const positiveDelays = delays.filter(delayMs => delayMs > 0);
    if (positiveDelays.length > 0) {
      retryTimer = setTimeout(runQueue, Math.min(...positiveDelays));
    }
  }

  function runQueue() {
    const state = store.getState();
    clearTimeout(retryTimer);
    // At a cold start the stored session precedes Firebase Auth's answer.
    const canSend =
      selectIsOnline(state) &&
      selectUserId(state) === userId &&
      isSignedInAs(services.firebase, userId);
    if (canSend) {
      startDueItems(state);
    } else {
      closeConnection();
    }
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const previousValues = triggerValues;
    triggerValues = TRIGGER_SELECTORS.map(select => select(store.getState()));
    const hasChanged = triggerValues.some(
      (value, index) => value !== previousValues[index],
    );
    if (hasChanged && !isStartingItems) {
      runQueue();
    }
  });
  const unsubscribeFromAccount = subscribeToAccount(
    services.firebase,
    runQueue,
  );

  return function stopQueueRunner() {
    unsubscribeFromStore();
    unsubscribeFromAccount();
    clearTimeout(retryTimer);
    closeConnection();
  };
}
