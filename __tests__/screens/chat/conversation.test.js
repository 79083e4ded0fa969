import {screen, waitFor} from '@testing-library/react-native';
import {handleEraseAccount} from '../../../functions/src/accounts/eraseAccount';
import {firestore} from '../../../functions/src/core/firebase';
import {createMessage, readThread} from '../../support/chat';
import {fillField, pressButton} from '../../support/controls';
import {
  expectNoUnreadMessage,
  findDeliveredMessage,
  sendText,
} from '../../support/conversation';
import {createChatUsers} from '../../support/createChatUsers';
import {renderApp} from '../../support/renderApp';
import {createReport} from '../../support/reports';
import {spyOnListeners} from '../../support/spyOnListeners';
import {waitUntilStored} from '../../support/waitUntilStored';

let maya;
let tomas;

function renderConversation(params) {
  return renderApp({
    user: maya,
    route: 'Conversation',
    params: {userId: tomas.id, ...params},
  });
}

beforeEach(async () => {
  ({maya, tomas} = await createChatUsers());
});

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

  await expectNoUnreadMessage(maya, tomas);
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
  await waitUntilStored(services, 'Running late');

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
    screen.UNSAFE_getByProps({inverted: true}).props.data.map(({text}) => text);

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
