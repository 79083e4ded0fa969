import {
  collection,
  deleteDoc,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {subscribeToDocuments} from './documents';

// It also bounds the number of alerts after a reconnection.
const LISTENER_LIMIT = 10;

function getNotificationsReference({firestore}, userId) {
  return collection(firestore, 'users', userId, 'notifications');
}

/** Delivers the user's latest notifications, newest first. `type` is optional. */
export function subscribeToNotifications(firebase, {userId, type}, observer) {
  return subscribeToDocuments(
    query(
      getNotificationsReference(firebase, userId),
      ...(type ? [where('type', '==', type)] : []),
      orderBy('createdAt', 'desc'),
      limit(LISTENER_LIMIT),
    ),
    observer,
  );
}

export function deleteNotification(firebase, userId, notificationId) {
  return deleteDoc(
    doc(getNotificationsReference(firebase, userId), notificationId),
  );
}
