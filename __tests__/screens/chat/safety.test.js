import {screen, waitFor} from '@testing-library/react-native';
import {firestore} from '../../../functions/src/core/firebase';
import {createBlock, createMessage, readThread} from '../../support/chat';
import {confirmDialog} from '../../support/confirmDialog';
import {openMenuItem, pressButton, pressControl} from '../../support/controls';
import {findDeliveredMessage, sendText} from '../../support/conversation';
import {createChatUsers} from '../../support/createChatUsers';
import {readCollection} from '../../support/emulators';
import {renderApp} from '../../support/renderApp';
import {silenceFirestoreLog} from '../../support/silenceFirestoreLog';

let maya;
let tomas;

function renderConversation() {
  return renderApp({
    user: maya,
    route: 'Conversation',
    params: {userId: tomas.id},
  });
}

beforeEach(async () => {
  ({maya, tomas} = await createChatUsers());
});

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

test('offers the text of a received message for copying', async () => {
  await createMessage(tomas, maya, {text: 'Gate code 4711'});
  await renderConversation();

  await pressButton(/^Tomás R\. · Gate code/);

  await screen.findByText('Message from Tomás R.');
  expect(screen.getByText('Gate code 4711')).toHaveProp('selectable', true);
});

test('offers a suspended user neither blocking nor flagging', async () => {
  await createMessage(tomas, maya, {text: 'Buy now'});
  await firestore.doc(`users/${maya.id}`).update({isSuspended: true});

  await renderConversation();

  await screen.findByText('Buy now');
  expect(
    screen.queryByRole('button', {name: /More options|Buy now/}),
  ).toBeNull();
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

  test('finds the undelivered first message in the chat list', async () => {
    await pressButton('Back');
    await openMenuItem('Chat');

    expect(
      await screen.findByRole('button', {
        name: /^Tomás R\. · Message not delivered/,
      }),
    ).toBeOnTheScreen();
  });

  test('can retry once unblocked', async () => {
    await firestore.doc(`users/${tomas.id}/blocks/${maya.id}`).delete();

    await pressButton('Try again');

    expect(await findDeliveredMessage('Hello')).toBeOnTheScreen();
  });
});
