import {getMemberIds, getOtherMemberId} from '@tidypin/domain';
import {
  collection,
  doc,
  documentId,
  getCountFromServer,
  increment,
  limit,
  onSnapshotsInSync,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import {getConversationReference} from './conversations';
import {serializeDocument, subscribeToServerSnapshots} from './documents';
import {fetchPage} from './pages';

// Opening a thread stays under 50 reads even if every message links a report.
const PAGE_SIZE = 20;

function getMessagesReference(firebase, conversationId) {
  return collection(
    getConversationReference(firebase, conversationId),
    'messages',
  );
}

function serializeLatestPage({docs}) {
  return {
    items: docs
      .filter(snapshot => !snapshot.metadata.hasPendingWrites)
      .map(serializeDocument),
    hasNextPage: docs.length === PAGE_SIZE,
  };
}

/** Delivers `{items, hasNextPage}`: the latest page of stored messages, newest first. */
export function subscribeToLatestMessages(firebase, conversationId, observer) {
  return subscribeToServerSnapshots(
    query(
      getMessagesReference(firebase, conversationId),
      orderBy('sentAt', 'desc'),
      limit(PAGE_SIZE),
    ),
    serializeLatestPage,
    observer,
  );
}

export async function fetchMessagesBefore(
  firebase,
  {id, conversationId, sentAt},
) {
  const {items, nextCursor} = await fetchPage(
    getMessagesReference(firebase, conversationId),
    {
      ordering: [['sentAt', 'desc']],
      // A server timestamp has millisecond precision, so its ISO string is exact.
      cursor: [new Date(sentAt), id],
      pageSize: PAGE_SIZE,
    },
  );
  return {items, hasNextPage: nextCursor !== null};
}

/** Unlike getDocFromServer, a count ignores this phone's pending writes. */
async function isStored({parent, id}) {
  const snapshot = await getCountFromServer(
    query(parent, where(documentId(), '==', id)),
  );
  return snapshot.data().count > 0;
}

function waitForListeners({firestore}) {
  return new Promise(resolve => {
    const unsubscribe = onSnapshotsInSync(firestore, () => {
      unsubscribe();
      resolve();
    });
  });
}

/** Stores the message, the preview and the recipient's unread count in one batch. Idempotent per `id`. */
export async function sendMessage(
  firebase,
  {id, conversationId, senderId, text, reportId = null},
) {
  const reference = doc(getMessagesReference(firebase, conversationId), id);
  const recipientId = getOtherMemberId(conversationId, senderId);
  const sentAt = serverTimestamp();
  const batch = writeBatch(firebase.firestore);
  batch.set(reference, {conversationId, senderId, text, reportId, sentAt});
  // A merge with increments is correct whether or not the conversation exists, so it needs no read.
  batch.set(
    getConversationReference(firebase, conversationId),
    {
      memberIds: getMemberIds(conversationId),
      lastMessageAt: sentAt,
      lastMessage: {id, senderId, text},
      unread: {[senderId]: increment(0), [recipientId]: increment(1)},
    },
    {merge: true},
  );

  try {
    await batch.commit();
    // The open thread must list the stored message before the caller drops its unsent copy.
    await waitForListeners(firebase);
  } catch (error) {
    // The rules also refuse the retry of a message that has already arrived.
    if (!(await isStored(reference))) {
      throw error;
    }
  }
}
