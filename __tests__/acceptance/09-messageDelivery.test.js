import {screen} from '@testing-library/react-native';
import {sendMessage} from '../../src/services/firebase/messages';
import {createMessageInput, readNotifications} from '../support/chat';
import {createChatUsers} from '../support/createChatUsers';
import {createTestServices} from '../support/createTestServices';
import {renderApp} from '../support/renderApp';
import {waitUntil} from '../support/waitUntil';

const DELIVERY_TIMEOUT_MS = 3000;

test('acceptance 9: the recipient sees a message within 3 seconds, and their unread count rises by 1', async () => {
  const {maya, tomas} = await createChatUsers();
  const {firebase} = await createTestServices({user: tomas});
  await renderApp({user: maya, route: 'ChatList'});
  // The first message opens both connections and starts the trigger's process.
  await sendMessage(firebase, createMessageInput(tomas, maya, 'Hello'));
  await screen.findByLabelText(/^Tomás R\. · Unread messages: 1 · Hello/);
  await waitUntil(async () => (await readNotifications(maya)).length > 0);

  await Promise.all([
    sendMessage(firebase, createMessageInput(tomas, maya, 'Saturday at ten?')),
    screen.findByText('Saturday at ten?', {}, {timeout: DELIVERY_TIMEOUT_MS}),
  ]);

  expect(
    screen.getByLabelText(/^Tomás R\. · Unread messages: 2/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Open menu · Unread messages: 2'),
  ).toBeOnTheScreen();
});
