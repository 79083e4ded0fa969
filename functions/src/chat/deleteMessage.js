import {getOtherMemberId} from '@tidypin/domain';
import {firestore} from '../core/firebase.js';
import {runTransaction} from '../core/runTransaction.js';

/** The recipient's unread messages are the sender's latest ones. */
async function readUnreadCountsWithout(transaction, conversation, message) {
  const {senderId, sentAt} = message.data();
  const unread = conversation.get('unread');
  const recipientId = getOtherMemberId(conversation.id, senderId);
  const laterMessages = await transaction.get(
    message.ref.parent
      .where('senderId', '==', senderId)
      .where('sentAt', '>', sentAt)
      .count(),
  );
  const isUnread = laterMessages.data().count < unread[recipientId];
  return isUnread
    ? {...unread, [recipientId]: unread[recipientId] - 1}
    : unread;
}

async function removeFromConversation(transaction, conversation, message) {
  const {docs} = await transaction.get(
    message.ref.parent.orderBy('sentAt', 'desc').limit(2),
  );
  const lastMessage = docs.find(document => document.id !== message.id);
  if (!lastMessage) {
    transaction.delete(conversation.ref);
    return;
  }
  const {senderId, text, sentAt} = lastMessage.data();
  transaction.update(conversation.ref, {
    lastMessage: {id: lastMessage.id, senderId, text},
    lastMessageAt: sentAt,
    unread: await readUnreadCountsWithout(transaction, conversation, message),
  });
}

/**
 * Deletes a message and corrects its conversation's preview and unread count; a conversation
 * without messages is deleted. addWrites(transaction) runs even if the message no longer exists.
 */
export async function deleteMessage({conversationId, messageId, addWrites}) {
  const reference = firestore.doc(`conversations/${conversationId}`);
  await runTransaction(async transaction => {
    const [conversation, message] = await transaction.getAll(
      reference,
      reference.collection('messages').doc(messageId),
    );
    if (conversation.exists && message.exists) {
      await removeFromConversation(transaction, conversation, message);
      transaction.delete(message.ref);
    }
    addWrites?.(transaction);
  });
}
