import {screen, waitFor} from '@testing-library/react-native';
import {handleEraseAccount} from '../../../functions/src/accounts/eraseAccount';
import {firestore} from '../../../functions/src/core/firebase';
import {createBlock, createMessage, readThread} from '../../support/chat';
import {confirmDialog} from '../../support/confirmDialog';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {createChatUsers} from '../../support/createChatUsers';
import {readCollection} from '../../support/emulators';
import {renderApp} from '../../support/renderApp';
import {createReport} from '../../support/reports';
import {silenceFirestoreLog} from '../../support/silenceFirestoreLog';
import {spyOnListeners} from '../../support/spyOnListeners';

let maya;
let tomas;

function renderConversation(params) {
  return renderApp({
    user: maya,
    route: 'Conversation',
    params: {userId: tomas.id, ...params},
  });
}

async function sendText(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

function findDeliveredMessage(text) {
  return screen.findByLabelText(new RegExp(`^You · ${text} · \\d`));
}

function expectNoUnreadMessage() {
  return waitFor(async () => {
    const {conversation} = await readThread(maya, tomas);
    expect(conversation.unread[maya.id]).toBe(0);
  });
}

beforeEach(async () => {
  ({maya, tomas} = await createChatUsers());
});

describe('chat list', () => {
  test('says how to start the first conversation', async () => {
    await renderApp({user: maya, route: 'ChatList'});

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  test('says that chat is unavailable offline', async () => {
    await renderApp({user: maya, route: 'ChatList', device: {isOnline: false}});

    expect(
      await screen.findByText('Chat is unavailable offline'),
    ).toBeOnTheScreen();
  });

  test('drops the conversation of a deleted account', async () => {
    await createMessage(tomas, maya);
    await renderApp({user: maya, route: 'ChatList'});
    await screen.findByText('Tomás R.');

    await handleEraseAccount({userId: tomas.id, now: new Date()});

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  test('opening a row clears its unread count', async () => {
    await createMessage(tomas, maya, {text: 'Hello'});
    await renderApp({user: maya, route: 'ChatList'});

    await pressButton(/^Tomás R\. · Unread messages: 1 · Hello/);

    await expectNoUnreadMessage();
  });
});

describe('conversation', () => {
  test('heads each day once', async () => {
    for (const sentAt of [
      new Date(2024, 2, 5, 9),
      new Date(2024, 2, 5, 10),
      new Date(2024, 2, 7, 9),
    ]) {
      await createMessage(tomas, maya, {sentAt});
    }

    await renderConversation();

    expect(await screen.findAllByText('5 Mar 2024')).toHaveLength(1);
    expect(screen.getAllByText('7 Mar 2024')).toHaveLength(1);
  });

  test('a message that arrives in the open thread does not stay unread', async () => {
    await renderConversation();
    await screen.findByText('Say hello');

    await createMessage(tomas, maya);

    await expectNoUnreadMessage();
  });

  test('counts the typed characters against the limit', async () => {
    await renderConversation();

    await fillField('Message', 'Hello');

    expect(screen.getByText('5 / 1,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveProp('maxLength', 1000);
  });

  test('attaches the report to the first message only', async () => {
    const report = await createReport(tomas, {comment: 'Old sofa'});
    await renderConversation({reportId: report.id});
    await screen.findByRole('button', {name: 'Remove the linked report'});

    await sendText('First');
    await sendText('Second');
    await findDeliveredMessage('Second');

    const {messages} = await readThread(maya, tomas);
    expect(
      Object.fromEntries(messages.map(({text, reportId}) => [text, reportId])),
    ).toEqual({First: report.id, Second: null});
  });

  test('says that a linked report was removed', async () => {
    const report = await createReport(tomas);
    await createMessage(tomas, maya, {reportId: report.id});
    await tomas.call('removeReport', {reportId: report.id});

    await renderConversation();

    expect(
      await screen.findByText('This report has been removed.'),
    ).toBeOnTheScreen();
  });

  test('keeps the typed text offline, where it cannot be sent', async () => {
    const {setDevice} = await renderConversation();
    await fillField('Message', 'Hello');

    setDevice({isOnline: false});

    expect(
      await screen.findByText('Chat is unavailable offline'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });

  test('keeps the typed text across a restart', async () => {
    const {services, restartApp, navigate} = await renderConversation();
    await fillField('Message', 'Running late');
    await waitFor(() =>
      expect(JSON.stringify(services.storage.getEntries())).toContain(
        'Running late',
      ),
    );

    await restartApp();
    navigate('Conversation', {userId: tomas.id});

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      'Running late',
    );
  });

  test('shows a message as sending until the server has it', async () => {
    const {setDevice} = await renderConversation();
    await screen.findByText('Say hello');
    setDevice({serverState: 'failing'});

    await sendText('Hello');
    await screen.findByText('Sending…');
    setDevice({serverState: 'available'});

    expect(await findDeliveredMessage('Hello')).toBeOnTheScreen();
  });

  test('pages in older messages', async () => {
    for (let index = 0; index < 22; index += 1) {
      await createMessage(tomas, maya, {text: `Message ${index}`});
    }
    await renderConversation();
    const getListedTexts = () =>
      screen
        .UNSAFE_getByProps({inverted: true})
        .props.data.map(({text}) => text);

    await pressButton('Show earlier messages');

    await waitFor(() =>
      expect(getListedTexts().slice(19)).toEqual([
        'Message 2',
        'Message 1',
        'Message 0',
      ]),
    );
    expect(screen.queryByText('Show earlier messages')).toBeNull();
  });

  test('ends its listeners when the user leaves', async () => {
    const {navigate} = await renderApp({user: maya, route: 'ChatList'});
    await screen.findByText('No conversations yet');
    const countListeners = spyOnListeners();
    navigate('Conversation', {userId: tomas.id});
    await screen.findByText('Say hello');
    expect(countListeners()).toBeGreaterThan(0);

    await pressButton('Back');

    await waitFor(() => expect(countListeners()).toBe(0));
  });

  test('says when the other member deletes their account', async () => {
    await createMessage(tomas, maya, {text: 'Hello', isRead: true});
    await renderConversation();
    await screen.findByText('Hello');

    await handleEraseAccount({userId: tomas.id, now: new Date()});

    expect(
      await screen.findByText('This account no longer exists'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('gives a suspended user no composer', async () => {
    await firestore.doc(`users/${maya.id}`).update({isSuspended: true});

    await renderConversation();

    expect(
      await screen.findByText('Your account is suspended.'),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('a blocked sender', () => {
  beforeEach(async () => {
    await createBlock(tomas, maya);
    await renderConversation();
    silenceFirestoreLog();
    await sendText('Hello');
    await screen.findByText('Message not delivered');
  });

  test('can delete the message, which was never stored', async () => {
    await pressButton('Delete');
    await confirmDialog('Delete');

    expect(await screen.findByText('Say hello')).toBeOnTheScreen();
    expect(await readThread(maya, tomas)).toEqual({
      conversation: undefined,
      messages: [],
    });
  });

  test('can retry once unblocked', async () => {
    await firestore.doc(`users/${tomas.id}/blocks/${maya.id}`).delete();

    await pressButton('Try again');

    expect(await findDeliveredMessage('Hello')).toBeOnTheScreen();
  });
});

describe('safety', () => {
  test('blocks the other member from the menu', async () => {
    await renderConversation();

    await pressButton('More options');
    await pressButton('Block');
    await confirmDialog('Block');

    await screen.findByText('Tomás R. is blocked and cannot message you.');
    expect(await readCollection(`users/${maya.id}/blocks`)).toMatchObject([
      {blockedUserId: tomas.id},
    ]);
  });

  test.each([
    ['message', /^Tomás R\. · Buy now/],
    ['user', 'More options'],
  ])('flags a %s for abuse', async (targetType, buttonName) => {
    await createMessage(tomas, maya, {text: 'Buy now'});
    await renderConversation();

    await pressButton(buttonName);
    await pressButton('Report abuse');
    await pressControl('radio', 'Spam or cheating');
    await pressButton('Send to moderators');

    await waitFor(async () => {
      expect(await readCollection('abuseFlags')).toMatchObject([
        {targetType, targetUserId: tomas.id, reason: 'spam'},
      ]);
    });
  });
});
