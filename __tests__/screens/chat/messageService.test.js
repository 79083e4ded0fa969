import {
  fetchMessagesBefore,
  sendMessage,
} from '../../../src/services/firebase/messages';
import {
  createBlock,
  createMessage,
  createMessageInput,
  readThread,
} from '../../support/chat';
import {createChatUsers} from '../../support/createChatUsers';
import {createTestServices} from '../../support/createTestServices';
import {silenceFirestoreLog} from '../../support/silenceFirestoreLog';

let maya;
let tomas;
let firebase;

beforeEach(async () => {
  ({maya, tomas} = await createChatUsers());
  ({firebase} = await createTestServices({user: maya}));
  silenceFirestoreLog();
});

test('two simultaneous first messages end in one conversation with exact counts', async () => {
  const otherPhone = await createTestServices({user: tomas});

  await Promise.all([
    sendMessage(firebase, createMessageInput(maya, tomas)),
    sendMessage(otherPhone.firebase, createMessageInput(tomas, maya)),
  ]);

  const {conversation, messages} = await readThread(maya, tomas);
  expect(messages).toHaveLength(2);
  expect(conversation.unread).toEqual({[maya.id]: 1, [tomas.id]: 1});
});

test('a retry during the first attempt stores and counts the message once', async () => {
  const message = createMessageInput(maya, tomas);

  await Promise.all([
    sendMessage(firebase, message),
    sendMessage(firebase, message),
  ]);

  const {conversation, messages} = await readThread(maya, tomas);
  expect(messages).toHaveLength(1);
  expect(conversation.unread[tomas.id]).toBe(1);
});

test('the retry of a message that arrived before a block succeeds', async () => {
  const message = createMessageInput(maya, tomas);
  await sendMessage(firebase, message);
  await createBlock(tomas, maya);

  await expect(sendMessage(firebase, message)).resolves.toBeUndefined();
});

test('a pending retry does not make a blocked attempt succeed', async () => {
  const message = createMessageInput(maya, tomas);
  await createBlock(tomas, maya);

  const results = await Promise.allSettled([
    sendMessage(firebase, message),
    sendMessage(firebase, message),
  ]);

  expect(results.map(result => result.reason?.code)).toEqual([
    'permission-denied',
    'permission-denied',
  ]);
});

test('paging skips no message of the same millisecond', async () => {
  const sentAt = new Date();
  const messages = [
    await createMessage(maya, tomas, {sentAt}),
    await createMessage(tomas, maya, {sentAt}),
  ];
  const [olderId, newerId] = messages.map(message => message.id).sort();

  const page = await fetchMessagesBefore(firebase, {
    ...messages[0],
    id: newerId,
    sentAt: sentAt.toISOString(),
  });

  expect(page).toMatchObject({items: [{id: olderId}], hasNextPage: false});
});
