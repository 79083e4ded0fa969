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
const notifications = createNotifications();
const [emitForegroundEvent] = notifee.onForegroundEvent.mock.lastCall;
const [emitBackgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;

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

test.each([
  ['foreground', emitForegroundEvent],
  ['background', emitBackgroundEvent],
])(
  'passes the data of a press in the %s to the listener',
  async (_, emitEvent) => {
    const listener = jest.fn();
    notifications.onNotificationPress(listener);

    await emitEvent({
      type: EventType.PRESS,
      detail: {notification: await displayNotification()},
    });

    expect(listener).toHaveBeenCalledWith(DATA);
  },
);

test('ignores a dismissal', async () => {
  const listener = jest.fn();
  notifications.onNotificationPress(listener);

  await emitForegroundEvent({
    type: EventType.DISMISSED,
    detail: {notification: await displayNotification()},
  });

  expect(listener).not.toHaveBeenCalled();
});

test('returns the data of the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: await displayNotification(),
  });

  expect(await notifications.getInitialNotification()).toEqual(DATA);
});

test('returns null after an ordinary launch', async () => {
  notifee.getInitialNotification.mockResolvedValue(null);

  expect(await notifications.getInitialNotification()).toBeNull();
});
