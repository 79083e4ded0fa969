import {getOtherMemberId} from '@tidypin/domain';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {firestore} from '../core/firebase.js';
import {DEFAULT_OPTIONS} from '../core/options.js';
import {sendNotification} from '../notifications/sendNotification.js';
import {deleteMessage} from './deleteMessage.js';

export async function handleMessageCreated({messageId, message}) {
  const {conversationId, senderId, sentAt} = message;
  const recipientId = getOtherMemberId(conversationId, senderId);
  const block = await firestore
    .doc(`users/${recipientId}/blocks/${senderId}`)
    .get();

  if (!block.exists) {
    await sendNotification({
      userId: recipientId,
      type: 'message',
      targetId: conversationId,
      actorId: senderId,
      eventId: messageId,
    });
    return;
  }
  // A message older than the block stays, so that the recipient can still flag it.
  if (block.get('createdAt').toMillis() <= sentAt.toMillis()) {
    await deleteMessage({conversationId, messageId});
  }
}

/** Notifies the recipient of a new message, or drops the message if they blocked its sender. */
export const deliverMessage = onDocumentCreated(
  {
    ...DEFAULT_OPTIONS,
    document: 'conversations/{conversationId}/messages/{messageId}',
    retry: true,
  },
  ({data}) => handleMessageCreated({messageId: data.id, message: data.data()}),
);
