import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifications} from '../../../src/services/device/notifications';

jest.mock('@notifee/react-native', () => ({
  AndroidImportance: {HIGH: 4},
  EventType: {DISMISSED: 0, PRESS: 1},
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const DATA = {type: 'message', actorId: null};

let notifications;

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications();
});

async function displayNotification(overrides) {
  await notifications.displayNotification({
    id: 'message_1',
    title: 'Maya K.',
    body: 'New message',
    channel: {id: 'messages', name: 'Messages'},
    data: DATA,
    ...overrides,
  });
  return notifee.displayNotification.mock.lastCall[0];
}

async function emitEvent(type, methodName = 'onForegroundEvent') {
  const [handleEvent] = notifee[methodName].mock.lastCall;
  await handleEvent({
    type,
    detail: {notification: await displayNotification()},
  });
}

test('displays on a channel that it has created, with the monochrome icon', async () => {
  const {android} = await displayNotification();

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'messages',
    name: 'Messages',
  });
  expect(android).toMatchObject({
    channelId: 'messages',
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  });
});

test.each([
  ['android', '&lt;b>Tom &amp; Ann'],
  ['ios', '<b>Tom & Ann'],
])('keeps a display name as text on %s', async (platform, expected) => {
  Platform.OS = platform;

  const {title} = await displayNotification({title: '<b>Tom & Ann'});

  expect(title).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'passes the data of a press from %s to the listener',
  async methodName => {
    const listener = jest.fn();
    notifications.onNotificationPress(listener);

    await emitEvent(EventType.PRESS, methodName);

    expect(listener).toHaveBeenCalledWith(DATA);
  },
);

test('ignores a dismissal', async () => {
  const listener = jest.fn();
  notifications.onNotificationPress(listener);

  await emitEvent(EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

describe('getInitialNotification', () => {
  test('returns null after an ordinary launch', async () => {
    expect(await notifications.getInitialNotification()).toBeNull();
  });

  test('returns the notification that launched the app, once', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: await displayNotification(),
    });

    expect(await notifications.getInitialNotification()).toEqual(DATA);
    expect(await notifications.getInitialNotification()).toBeNull();
  });

  test('returns a press that preceded every listener, once', async () => {
    await emitEvent(EventType.PRESS);

    expect(await notifications.getInitialNotification()).toEqual(DATA);
    expect(await notifications.getInitialNotification()).toBeNull();
  });

  test('omits a press that a listener has received', async () => {
    notifications.onNotificationPress(jest.fn());

    await emitEvent(EventType.PRESS);

    expect(await notifications.getInitialNotification()).toBeNull();
  });
});
