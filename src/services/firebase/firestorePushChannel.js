import {collection, limit, orderBy, query} from 'firebase/firestore';
import {subscribeWithRetry} from '../../utils/subscribeWithRetry';
import {subscribeToAccount} from './accounts';
import {subscribeToDocuments} from './documents';

// This channel addresses an account, not a phone, so every phone has the same token.
const PUSH_TOKEN = 'firestore';
// It also bounds the number of alerts after a reconnection.
const LISTENER_LIMIT = 10;

/** Returns a function that reduces each snapshot, newest first, to what was sent since the first one. */
function createNewNotificationFilter() {
  const createdAtById = new Map();
  let backlogEndAt;

  return function filterNewNotifications(notifications) {
    backlogEndAt ??= notifications[0]?.createdAt ?? '';
    const newNotifications = notifications.filter(
      ({id, createdAt}) => createdAt > (createdAtById.get(id) ?? backlogEndAt),
    );
    for (const {id, createdAt} of newNotifications) {
      createdAtById.set(id, createdAt);
    }
    return newNotifications;
  };
}

function subscribeToPushMessages({firestore}, userId, listener) {
  const filterNewNotifications = createNewNotificationFilter();
  const latestQuery = query(
    collection(firestore, 'users', userId, 'notifications'),
    orderBy('createdAt', 'desc'),
    limit(LISTENER_LIMIT),
  );

  function onData(notifications) {
    filterNewNotifications(notifications)
      .filter(notification => !notification.isSilent)
      .reverse()
      .forEach(({type, targetId, actorId, action, reason}) =>
        listener({type, targetId, actorId, action, reason}),
      );
  }

  return subscribeWithRetry(
    observer => subscribeToDocuments(latestQuery, observer),
    {onData},
  );
}

/**
 * The PushChannel that listens to users/{uid}/notifications while the app runs.
 * A push message is `{type, targetId, actorId, action, reason}`.
 */
export function createFirestorePushChannel({firebase, permissions}) {
  return {
    async register() {
      const status = await permissions.requestPermission('notifications');
      return status === 'granted' ? PUSH_TOKEN : null;
    },

    onMessage(listener) {
      let unsubscribeFromMessages;
      const unsubscribeFromAccount = subscribeToAccount(firebase, account => {
        unsubscribeFromMessages?.();
        unsubscribeFromMessages =
          account &&
          subscribeToPushMessages(firebase, account.userId, listener);
      });
      return () => {
        unsubscribeFromAccount();
        unsubscribeFromMessages?.();
      };
    },
  };
}
