import {deleteMessage} from '../../../functions/src/chat/deleteMessage';
import {firestore} from '../../../functions/src/core/firebase';
import {createMessage, readThread} from '../../support/chat';
import {readDocument, resetEmulators} from '../../support/emulators';

const maya = {id: 'maya'};
const tomas = {id: 'tomas'};

function runDeletion({id, conversationId}, addWrites) {
  return deleteMessage({conversationId, messageId: id, addWrites});
}

beforeEach(resetEmulators);

test('moves the preview to the previous message', async () => {
  const previous = await createMessage(maya, tomas, {text: 'Hello'});
  const latest = await createMessage(tomas, maya, {text: 'Offensive'});

  await runDeletion(latest);

  const {conversation, messages} = await readThread(maya, tomas);
  expect(messages).toMatchObject([{id: previous.id}]);
  expect(conversation).toMatchObject({
    lastMessage: {id: previous.id, senderId: 'maya', text: 'Hello'},
    lastMessageAt: messages[0].sentAt,
  });
});

test('keeps the preview of a later message', async () => {
  const earlier = await createMessage(tomas, maya);
  await createMessage(maya, tomas, {text: 'Hello'});

  await runDeletion(earlier);

  const {conversation} = await readThread(maya, tomas);
  expect(conversation.lastMessage.text).toBe('Hello');
});

test.each([
  ['an unread', false],
  ['a read', true],
])(
  'keeps the unread count exact when %s message is deleted twice',
  async (_, isRead) => {
    const message = await createMessage(tomas, maya, {isRead});
    await createMessage(tomas, maya);

    await runDeletion(message);
    await runDeletion(message);

    const {conversation} = await readThread(maya, tomas);
    expect(conversation.unread).toEqual({maya: 1, tomas: 0});
  },
);

test('deletes the conversation with its only message', async () => {
  await runDeletion(await createMessage(tomas, maya));

  expect(await readThread(maya, tomas)).toEqual({
    conversation: undefined,
    messages: [],
  });
});

test('commits addWrites for a message that no longer exists', async () => {
  await runDeletion(
    {id: 'missing', conversationId: 'maya_tomas'},
    transaction =>
      transaction.set(firestore.doc('auditLog/entry'), {
        action: 'messageDeleted',
      }),
  );

  expect(await readDocument('auditLog/entry')).toEqual({
    action: 'messageDeleted',
  });
});
