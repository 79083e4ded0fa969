import {act, screen, waitFor} from '@testing-library/react-native';
import {getConversationId} from '@tidypin/domain';
import {firestore} from '../../../functions/src/core/firebase';
import {sendNotification} from '../../../functions/src/notifications/sendNotification';
import {createFirestorePushChannel} from '../../../src/services/firebase/firestorePushChannel';
import {createMessage, readNotifications} from '../../support/chat';
import {fillField, pressButton} from '../../support/controls';
import {createChatUsers} from '../../support/createChatUsers';
import {readDocument} from '../../support/emulators';
import {renderApp} from '../../support/renderApp';
import {createReport} from '../../support/reports';
import {createUser} from '../../support/users';
import {waitUntil} from '../../support/waitUntil';

const MODERATION_MESSAGE = {
  type: 'moderation',
  targetId: 'report-1',
  action: 'reportRemoved',
  reason: 'notLitter',
};

let maya;
let tomas;

function waitForNotification({notifications}) {
  return waitUntil(() => notifications.getDisplayed()[0]);
}

async function createChatPushMessage() {
  const {conversationId} = await createMessage(tomas, maya, {text: 'Hello'});
  return {type: 'message', targetId: conversationId, actorId: tomas.id};
}

async function readPushToken() {
  return (await readDocument(`users/${maya.id}`)).pushToken;
}

beforeEach(async () => {
  ({maya, tomas} = await createChatUsers());
});

test('a message reaches the phone through the release PushChannel', async () => {
  const {services} = await renderApp({
    user: maya,
    route: 'ChatList',
    services: fakes => ({pushChannel: createFirestorePushChannel(fakes)}),
  });
  await screen.findByText('No conversations yet');

  await createMessage(tomas, maya, {text: 'Hello'});

  expect(await waitForNotification(services)).toMatchObject({
    title: 'Tomás R.',
    body: 'Hello',
  });
});

test('a notification is in the recipient’s language', async () => {
  const user = await createUser({language: 'fr'});
  const report = await createReport(user);
  const {services} = await renderApp({user, route: 'ChatList'});
  await screen.findByText('Pas encore de conversation');

  act(() =>
    services.pushChannel.emitMessage({
      type: 'reportCleaned',
      targetId: report.id,
    }),
  );

  expect(await waitForNotification(services)).toMatchObject({
    title: 'Les déchets que vous avez signalés ont été ramassés',
    body: 'Plastique',
  });
});

test('a press opens the report', async () => {
  const report = await createReport(tomas);
  const {services} = await renderApp({user: maya});
  services.pushChannel.emitMessage({
    type: 'territoryReport',
    targetId: report.id,
  });
  const notification = await waitForNotification(services);

  act(() => services.notifications.pressNotification(notification));

  expect(await screen.findByText('Message reporter')).toBeOnTheScreen();
});

test('the press that launched the app opens the thread', async () => {
  const pushMessage = await createChatPushMessage();

  await renderApp({
    user: maya,
    services: {
      notifications: {getInitialNotification: async () => pushMessage},
    },
  });

  expect(await screen.findByLabelText(/^Tomás R\. · Hello/)).toBeOnTheScreen();
});

test('opening a thread removes its notification', async () => {
  const pushMessage = await createChatPushMessage();
  const {services, navigate} = await renderApp({user: maya});
  services.pushChannel.emitMessage(pushMessage);
  await waitForNotification(services);

  navigate('Conversation', {userId: tomas.id});

  await waitFor(() =>
    expect(services.notifications.getDisplayed()).toEqual([]),
  );
});

test('nothing shows for the thread that is open', async () => {
  const noor = await createUser({displayName: 'Noor B.'});
  const otherThreadMessage = await createChatPushMessage();
  const {services} = await renderApp({
    user: maya,
    route: 'Conversation',
    params: {userId: noor.id},
  });
  await screen.findByText('Say hello');

  services.pushChannel.emitMessage({
    type: 'message',
    targetId: getConversationId(maya.id, noor.id),
    actorId: noor.id,
  });
  services.pushChannel.emitMessage(otherThreadMessage);

  await waitForNotification(services);
  expect(services.notifications.getDisplayed()).toMatchObject([
    {title: 'Tomás R.'},
  ]);
});

describe('permission', () => {
  test('is first requested after a message is sent', async () => {
    await renderApp({
      user: maya,
      route: 'Conversation',
      params: {userId: tomas.id},
      device: {permissions: {notifications: 'unasked'}},
    });
    await screen.findByText('Say hello');
    expect(await readPushToken()).toBeNull();

    await fillField('Message', 'Hello');
    await pressButton('Send');

    expect(await waitUntil(readPushToken)).toBe('fake-push-token');
  });

  test('when denied, the token is null and the badge still works', async () => {
    await firestore
      .doc(`users/${maya.id}`)
      .update({pushToken: 'earlier-token'});
    await createMessage(tomas, maya);

    await renderApp({
      user: maya,
      device: {permissions: {notifications: 'denied'}},
    });

    await waitFor(async () => expect(await readPushToken()).toBeNull());
    expect(
      await screen.findByLabelText('Open menu · Unread messages: 1'),
    ).toBeOnTheScreen();
  });
});

describe('a moderation decision made while the app was closed', () => {
  beforeEach(() =>
    sendNotification({
      userId: maya.id,
      eventId: 'event-1',
      ...MODERATION_MESSAGE,
    }),
  );

  test('shows its reason without the permission', async () => {
    await renderApp({
      user: maya,
      device: {permissions: {notifications: 'blocked'}},
    });

    expect(
      await screen.findByText('A moderator removed your report'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Reason: Not litter/)).toBeOnTheScreen();
  });

  test('is deleted once dismissed', async () => {
    await renderApp({user: maya});

    await pressButton('Got it');

    await waitFor(async () =>
      expect(await readNotifications(maya)).toEqual([]),
    );
  });

  test('can be dismissed by a suspended user', async () => {
    await firestore.doc(`users/${maya.id}`).update({isSuspended: true});
    await renderApp({user: maya});

    await pressButton('Got it');

    expect(screen.queryByText('From the moderators')).toBeNull();
  });
});
