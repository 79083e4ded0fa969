import {storeMessage} from '../../dev/seed/storeMessage';
import {firestore} from '../../functions/src/core/firebase';

/** Stores an unread message and returns `{id, conversationId}`. */
export function createMessage(sender, recipient, overrides = {}) {
  return storeMessage({
    senderId: sender.id,
    recipientId: recipient.id,
    text: 'Is it still there?',
    sentAt: new Date(),
    ...overrides,
  });
}

export function createBlock(user, blockedUser, createdAt = new Date()) {
  return firestore
    .doc(`users/${user.id}/blocks/${blockedUser.id}`)
    .set({blockedUserId: blockedUser.id, createdAt});
}
