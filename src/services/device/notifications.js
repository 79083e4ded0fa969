import notifee, {AndroidImportance, EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {colors} from '../../theme/colors';

// notifee renders the title and body as HTML on Android, and both can hold users' text.
function escapeText(text) {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function parseData(notification) {
  return JSON.parse(notification.data.json);
}

async function displayNotification({id, title, body, channel, data}) {
  // Creating an existing channel only renames it, which follows a language change.
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: escapeText(body),
    // notifee rejects null and boolean values in data.
    data: {json: JSON.stringify(data)},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: colors.primary,
      // Without a press action, a tap does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
}

/** Call once, at start-up: notifee accepts a single background handler. */
export function createNotifications() {
  const pressListeners = new Set();
  // An iOS app with scenes has no launch event, only a press that can precede every listener.
  let undeliveredPress = null;
  let hasReadLaunchEvent = false;

  async function handleEvent({type, detail}) {
    if (type !== EventType.PRESS) {
      return;
    }
    const data = parseData(detail.notification);
    undeliveredPress = pressListeners.size === 0 ? data : null;
    pressListeners.forEach(listener => listener(data));
  }

  /** Returns, once, the data of a press that no listener has received, or null. */
  async function getInitialNotification() {
    // Android repeats the launch event for the life of the activity, also to the next account.
    const launchEvent = hasReadLaunchEvent
      ? null
      : await notifee.getInitialNotification();
    hasReadLaunchEvent = true;
    const data = launchEvent
      ? parseData(launchEvent.notification)
      : undeliveredPress;
    undeliveredPress = null;
    return data;
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    displayNotification,
    getInitialNotification,
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    onNotificationPress(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
