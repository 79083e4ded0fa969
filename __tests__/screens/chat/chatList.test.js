import {screen} from '@testing-library/react-native';
import {handleEraseAccount} from '../../../functions/src/accounts/eraseAccount';
import {firestore} from '../../../functions/src/core/firebase';
import {createMessage} from '../../support/chat';
import {pressButton} from '../../support/controls';
import {expectNoUnreadMessage} from '../../support/conversation';
import {createChatUsers} from '../../support/createChatUsers';
import {renderApp} from '../../support/renderApp';
import {scrollToText} from '../../support/scrollToText';

let maya;
let tomas;

beforeEach(async () => {
  ({maya, tomas} = await createChatUsers());
});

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

  await expectNoUnreadMessage(maya, tomas);
});

test('shows the new name that the thread has shown', async () => {
  await createMessage(tomas, maya, {isRead: true});
  await renderApp({user: maya, route: 'ChatList'});
  await pressButton(/^Tomás R\./);
  await screen.findByRole('heading', {name: 'Tomás R.'});
  await firestore.doc(`publicProfiles/${tomas.id}`).set({displayName: 'Tom'});
  await screen.findByRole('heading', {name: 'Tom'});

  await pressButton('Back');

  expect(await screen.findByRole('button', {name: /^Tom ·/})).toBeOnTheScreen();
});

test('loads the conversations after the first 50 at the end of the list', async () => {
  await createMessage(tomas, maya, {
    text: 'Oldest',
    sentAt: new Date(2024, 2, 5),
  });
  await Promise.all(
    Array.from({length: 50}, (_, index) =>
      createMessage({id: `member-${index}`}, maya),
    ),
  );

  await renderApp({user: maya, route: 'ChatList'});

  expect(await scrollToText('Oldest')).toBeOnTheScreen();
  expect(screen.queryByText('Show more')).toBeNull();
});
