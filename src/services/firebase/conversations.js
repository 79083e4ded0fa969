import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  fetchDocument,
  subscribeToDocument,
  subscribeToDocuments,
} from './documents';

export function getConversationReference({firestore}, conversationId) {
  return doc(firestore, 'conversations', conversationId);
}

export function subscribeToConversations(
  {firestore},
  {userId, maxCount},
  observer,
) {
  return subscribeToDocuments(
    query(
      collection(firestore, 'conversations'),
      where('memberIds', 'array-contains', userId),
      orderBy('lastMessageAt', 'desc'),
      limit(maxCount),
    ),
    observer,
  );
}

export function subscribeToConversation(firebase, conversationId, observer) {
  return subscribeToDocument(
    getConversationReference(firebase, conversationId),
    observer,
  );
}

export function fetchConversation(firebase, conversationId) {
  return fetchDocument(getConversationReference(firebase, conversationId));
}

export function clearUnreadCount(firebase, conversationId, userId) {
  return updateDoc(getConversationReference(firebase, conversationId), {
    [`unread.${userId}`]: 0,
  });
}
