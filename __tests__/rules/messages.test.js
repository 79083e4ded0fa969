import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {MAX_MESSAGE_LENGTH} from '@tidypin/domain';
import {
  deleteDoc,
  doc,
  increment,
  serverTimestamp,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import {setUpRules} from '../support/rules';

const {seedDocument, signIn, getFirestoreWithToken} = setUpRules();

const PAST_DATE = new Date('2020-01-01');

let maya;

/** Returns the `[path, data]` of the message and of its conversation. */
function createWrites({
  id = 'next',
  senderId = 'maya',
  recipientId = 'tomas',
  memberIds = [senderId, recipientId].sort(),
  text = 'Hello',
  message,
  conversation,
} = {}) {
  const conversationId = memberIds.join('_');
  const sentAt = serverTimestamp();
  return [
    [
      `conversations/${conversationId}/messages/${id}`,
      {conversationId, senderId, text, reportId: null, sentAt, ...message},
    ],
    [
      `conversations/${conversationId}`,
      {
        memberIds,
        lastMessageAt: sentAt,
        lastMessage: {id, senderId, text},
        unread: {[senderId]: increment(0), [recipientId]: increment(1)},
        ...conversation,
      },
    ],
  ];
}

function commitWrites(firestore, writes, {merge = true} = {}) {
  const batch = writeBatch(firestore);
  for (const [path, data] of writes) {
    batch.set(doc(firestore, path), data, {merge});
  }
  return batch.commit();
}

function sendMessage(firestore, options) {
  return commitWrites(firestore, createWrites(options));
}

beforeEach(async () => {
  [maya] = await Promise.all([signIn('maya'), signIn('tomas')]);
});

describe.each([
  ['a new conversation', []],
  ['an existing conversation', ['first']],
])('in %s', (_, existingMessageIds) => {
  beforeEach(() =>
    Promise.all(existingMessageIds.map(id => sendMessage(maya, {id}))),
  );

  test('a member can send a message', async () => {
    await assertSucceeds(sendMessage(maya));
  });

  test.each([
    ['the sender', {message: {senderId: 'tomas'}}],
    ['the message’s time', {message: {sentAt: PAST_DATE}}],
    ['the conversation’s time', {conversation: {lastMessageAt: PAST_DATE}}],
    ['the preview’s text', {message: {text: 'Another text'}}],
    [
      'the preview’s sender',
      {
        conversation: {
          lastMessage: {id: 'next', senderId: 'tomas', text: 'Hello'},
        },
      },
    ],
    [
      'a higher count',
      {conversation: {unread: {maya: 0, tomas: increment(2)}}},
    ],
    [
      'an unchanged count',
      {conversation: {unread: {maya: 0, tomas: increment(0)}}},
    ],
    [
      'their own count',
      {conversation: {unread: {maya: 5, tomas: increment(1)}}},
    ],
    ['the members', {conversation: {memberIds: ['maya', 'noor', 'tomas']}}],
    ['another field', {conversation: {isPinned: true}}],
  ])('a member cannot forge %s', async (__, options) => {
    await assertFails(sendMessage(maya, options));
  });

  test('a message needs the conversation’s write', async () => {
    const [messageWrite] = createWrites();

    await assertFails(commitWrites(maya, [messageWrite]));
  });

  test('the conversation’s write needs a message', async () => {
    const [, conversationWrite] = createWrites({id: 'first'});

    await assertFails(commitWrites(maya, [conversationWrite]));
  });

  test('a batch cannot count one message twice', async () => {
    const writes = createWrites();

    await assertFails(commitWrites(maya, [...writes, writes[1]]));
  });

  test('a batch cannot count two messages once', async () => {
    const [extraWrite] = createWrites({id: 'extra'});

    await assertFails(commitWrites(maya, [extraWrite, ...createWrites()]));
  });

  test('a blocked sender cannot send', async () => {
    await seedDocument('users/tomas/blocks/maya', {blockedUserId: 'maya'});

    await assertFails(sendMessage(maya));
  });

  test.each([
    ['a third user', 'noor', {}],
    ['an admin', 'ada', {role: 'admin'}],
  ])('%s cannot send', async (__, senderId, profile) => {
    const firestore = await signIn(senderId, profile);
    // isSendingMessage expects exactly these two counts, so only the membership check fails.
    const writes = createWrites({
      senderId,
      memberIds: ['maya', 'tomas'],
      conversation: {unread: {[senderId]: 0, maya: 1}},
    });

    await assertFails(commitWrites(firestore, writes, {merge: false}));
  });

  test('a suspended member cannot send', async () => {
    await assertFails(sendMessage(await signIn('maya', {isSuspended: true})));
  });
});

test.each([
  ['the longest text', {text: 'é'.repeat(MAX_MESSAGE_LENGTH)}],
  ['a linked report', {message: {reportId: 'report-1'}}],
])('a message can have %s', async (_, options) => {
  await assertSucceeds(sendMessage(maya, options));
});

test.each([
  ['a text above the limit', {text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1)}],
  ['a blank text', {text: ' \n '}],
  ['a text that is not a string', {text: 7}],
  ['a path as its reportId', {message: {reportId: 'a/b'}}],
  ['another conversationId', {message: {conversationId: 'maya_noor'}}],
  ['an unknown field', {message: {isOfficial: true}}],
  ['an id that flagAbuse refuses', {id: 'two words'}],
  ['a recipient without an account', {recipientId: 'unknown'}],
  ['its sender as the recipient', {recipientId: 'maya'}],
  ['unsorted members in its path', {memberIds: ['tomas', 'maya']}],
  ['three members in its path', {memberIds: ['maya', 'tomas', 'zoe']}],
])('a message cannot have %s', async (_, options) => {
  await assertFails(sendMessage(maya, options));
});

test('the token of a deleted account cannot send', async () => {
  const firestore = getFirestoreWithToken('deleted', {role: 'citizen'});

  await assertFails(sendMessage(firestore, {senderId: 'deleted'}));
});

test.each([
  ['edit', reference => updateDoc(reference, {text: 'Edited'})],
  ['delete', reference => deleteDoc(reference)],
  ['repeat', () => sendMessage(maya)],
])('the sender cannot %s a stored message', async (_, write) => {
  await sendMessage(maya);

  await assertFails(write(doc(maya, 'conversations/maya_tomas/messages/next')));
});
