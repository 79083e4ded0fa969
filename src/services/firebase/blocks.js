import {
  collection,
  deleteDoc,
  doc,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {fetchDocument} from './documents';
import {fetchPage} from './pages';

function getBlocksReference({firestore}, userId) {
  return collection(firestore, 'users', userId, 'blocks');
}

export function fetchBlocks(firebase, userId, cursor) {
  return fetchPage(getBlocksReference(firebase, userId), {
    ordering: [['createdAt', 'desc']],
    cursor,
  });
}

export function fetchBlock(firebase, userId, blockedUserId) {
  return fetchDocument(
    doc(getBlocksReference(firebase, userId), blockedUserId),
  );
}

export function createBlock(firebase, userId, blockedUserId) {
  return setDoc(doc(getBlocksReference(firebase, userId), blockedUserId), {
    blockedUserId,
    createdAt: serverTimestamp(),
  });
}

export function deleteBlock(firebase, userId, blockedUserId) {
  return deleteDoc(doc(getBlocksReference(firebase, userId), blockedUserId));
}
