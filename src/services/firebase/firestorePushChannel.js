import {subscribeWithRetry} from '../../utils/subscribeWithRetry';
import {subscribeToAccount} from './accounts';
import {subscribeToNotifications} from './notifications';

// This channel addresses an account, not a phone, so every phone has the same token.
const PUSH_TOKEN = 'firestore';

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

function subscribeToPushMessages(firebase, userId, listener) {
  const filterNewNotifications = createNewNotificationFilter();

  function onData(notifications) {
    filterNewNotifications(notifications)
      .filter(notification => !notification.isSilent)
      .reverse()
      .forEach(({type, targetId, actorId, action, reason}) =>
        listener({type, targetId, actorId, action, reason}),
      );
  }

  return subscribeWithRetry(
    observer => subscribeToNotifications(firebase, {userId}, observer),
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
