import {getConversationId, getMemberIds} from '@tidypin/domain';
import {FieldValue} from 'firebase-admin/firestore';
import {firestore} from '../../functions/src/core/firebase';

/** Stores what the app's batch would, at any `sentAt`. Returns `{id, conversationId}`. */
export async function storeMessage({
  senderId,
  recipientId,
  text,
  sentAt,
  reportId = null,
  isRead = false,
}) {
  const conversationId = getConversationId(senderId, recipientId);
  const conversation = firestore.doc(`conversations/${conversationId}`);
  const message = conversation.collection('messages').doc();
  const unread = {
    [senderId]: FieldValue.increment(0),
    [recipientId]: FieldValue.increment(isRead ? 0 : 1),
  };

  await firestore
    .batch()
    .create(message, {conversationId, senderId, text, reportId, sentAt})
    .set(
      conversation,
      {
        memberIds: getMemberIds(conversationId),
        lastMessage: {id: message.id, senderId, text},
        lastMessageAt: sentAt,
        unread,
      },
      {merge: true},
    )
    .commit();
  return {id: message.id, conversationId};
}
