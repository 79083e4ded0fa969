import {Timestamp} from 'firebase-admin/firestore';
import {handleMessageCreated} from '../../../functions/src/chat/deliverMessage';
import {
  createBlock,
  createMessage,
  createMessageInput,
  readNotifications,
  readThread,
} from '../../support/chat';
import {createChatUsers} from '../../support/createChatUsers';
import {waitUntil} from '../../support/waitUntil';

let maya;
let tomas;

function runTrigger(message) {
  return handleMessageCreated({messageId: message.id, message});
}

beforeEach(async () => {
  ({maya, tomas} = await createChatUsers());
});

test('a new message notifies its recipient, without its text or a name', async () => {
  const {conversationId} = await createMessage(tomas, maya, {text: 'Private'});

  const notification = await waitUntil(
    async () => (await readNotifications(maya))[0],
  );

  expect(notification).toMatchObject({
    type: 'message',
    targetId: conversationId,
    actorId: tomas.id,
  });
  expect(JSON.stringify(notification)).not.toMatch(/Private|Tomás/);
});

test('a repeated trigger notifies once', async () => {
  const message = createMessageInput(tomas, maya);
  await runTrigger(message);
  const [notification] = await readNotifications(maya);

  await runTrigger(message);

  expect(await readNotifications(maya)).toEqual([notification]);
});

test.each([
  ['drops a message sent after a block', 2000, 0],
  ['keeps a message sent before a block', 0, 1],
])('%s, and notifies nobody', async (_, sentAtMs, expectedCount) => {
  const sentAt = Timestamp.fromMillis(sentAtMs);
  await createBlock(maya, tomas, new Date(1000));
  const message = await createMessage(tomas, maya, {sentAt});

  await runTrigger({...message, senderId: tomas.id, sentAt});

  expect((await readThread(maya, tomas)).messages).toHaveLength(expectedCount);
  expect(await readNotifications(maya)).toEqual([]);
});
