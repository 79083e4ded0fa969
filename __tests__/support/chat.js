import {randomUUID} from 'node:crypto';
import {getConversationId} from '@tidypin/domain';
import {storeMessage} from '../../dev/seed/storeMessage';
import {firestore} from '../../functions/src/core/firebase';
import {readCollection, readDocument} from './emulators';

const DEFAULT_TEXT = 'Is it still there?';

/** Stores an unread message and returns `{id, conversationId}`. */
export function createMessage(sender, recipient, overrides = {}) {
  return storeMessage({
    senderId: sender.id,
    recipientId: recipient.id,
    text: DEFAULT_TEXT,
    sentAt: new Date(),
    ...overrides,
  });
}

/** Returns a valid message for the app's sendMessage. */
export function createMessageInput(sender, recipient, text = DEFAULT_TEXT) {
  return {
    id: randomUUID(),
    conversationId: getConversationId(sender.id, recipient.id),
    senderId: sender.id,
    text,
  };
}

/** Returns the pair's `{conversation, messages}`. */
export async function readThread(firstUser, secondUser) {
  const path = `conversations/${getConversationId(firstUser.id, secondUser.id)}`;
  return {
    conversation: await readDocument(path),
    messages: await readCollection(`${path}/messages`),
  };
}

export function readNotifications(user) {
  return readCollection(`users/${user.id}/notifications`);
}

export function createBlock(user, blockedUser, createdAt = new Date()) {
  return firestore
    .doc(`users/${user.id}/blocks/${blockedUser.id}`)
    .set({blockedUserId: blockedUser.id, createdAt});
}
