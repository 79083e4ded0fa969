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

/**
 * Sends the queue of userId whenever an item is due, and returns the function that stops it.
 * onConflict(stageType) reports a stage that was dropped because the report is already cleaned.
 */
export function startQueueRunner({store, services, userId, onConflict}) {
  let connection = null;
  let triggerValues = [];
  let retryTimer;

  function closeConnection() {
    connection?.close();
    connection = null;
  }

  function startNextItem() {
    const state = store.getState();
    clearTimeout(retryTimer);
    // At a cold start the stored session precedes Firebase Auth's answer.
    const canSend =
      selectIsOnline(state) &&
      selectUserId(state) === userId &&
      isSignedInAs(services.firebase, userId);
    if (!canSend) {
      closeConnection();
      return;
    }
    connection ??= createConnection(services, userId);

    const activeItemIds = selectActiveItemIds(state);
    const [item] = selectQueueItems(state)
      .filter(
        each =>
          !each.isFailed &&
          !activeItemIds.includes(each.id) &&
          !selectIsItemLocked(state, each),
      )
      .sort((first, second) => first.nextAttemptAt - second.nextAttemptAt);
    if (!item || activeItemIds.length >= MAX_ACTIVE_ITEM_COUNT) {
      return;
    }
    const delayMs = item.nextAttemptAt - Date.now();
    // A longer delay means that the phone's clock was set back.
    if (delayMs > 0 && delayMs <= MAX_RETRY_DELAY_MS) {
      retryTimer = setTimeout(startNextItem, delayMs);
    } else {
      // This changes queueActivity, which triggers the start of the following item.
      store.dispatch(processItem(item.id, {connection, onConflict}));
    }
  }

  const unsubscribeFromStore = store.subscribe(() => {
    const previousValues = triggerValues;
    triggerValues = TRIGGER_SELECTORS.map(select => select(store.getState()));
    if (triggerValues.some((value, index) => value !== previousValues[index])) {
      startNextItem();
    }
  });
  const unsubscribeFromAccount = subscribeToAccount(
    services.firebase,
    startNextItem,
  );

  return function stopQueueRunner() {
    unsubscribeFromStore();
    unsubscribeFromAccount();
    clearTimeout(retryTimer);
    closeConnection();
  };
}
