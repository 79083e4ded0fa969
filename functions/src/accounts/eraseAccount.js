import {runWith} from 'firebase-functions/v1';
import {firestore} from '../core/firebase.js';
import {DEFAULT_OPTIONS} from '../core/options.js';
import {detachMember} from '../organisations/detachMember.js';
import {queryUserEntries} from '../rankings/queryUserEntries.js';
import {anonymizeReports} from './anonymizeReports.js';
import {queryByUser} from './queryByUser.js';
import {deleteMatches, writeMatches} from './writeMatches.js';

async function deleteChatRecords(userId) {
  const conversations = await firestore
    .collection('conversations')
    .where('memberIds', 'array-contains', userId)
    .select()
    .get();
  for (const {ref} of conversations.docs) {
    // Messages go first, because a retry finds them through their conversation.
    await deleteMatches(ref.collection('messages'));
    await ref.delete();
  }
  await deleteMatches(
    firestore.collectionGroup('blocks').where('blockedUserId', '==', userId),
  );
  await deleteMatches(
    firestore.collectionGroup('notifications').where('actorId', '==', userId),
  );
}

async function eraseModerationRecords(userId) {
  await deleteMatches(queryByUser('abuseFlags', 'byUserId', userId));
  await writeMatches(
    queryByUser('abuseFlags', 'targetUserId', userId),
    (transaction, flag) => {
      // The report stays, so its flag still needs a decision.
      if (flag.get('targetType') === 'report') {
        transaction.update(flag.ref, {targetUserId: null});
      } else {
        transaction.delete(flag.ref);
      }
    },
  );
  for (const field of ['adminId', 'targetUserId']) {
    await writeMatches(
      queryByUser('auditLog', field, userId),
      (transaction, entry) => transaction.update(entry.ref, {[field]: null}),
    );
  }
}

/** Every step is idempotent and finds its work by the user id alone, so a retry completes the rest. */
export async function handleEraseAccount({userId, now}) {
  const userReference = firestore.doc(`users/${userId}`);
  // Rules and functions refuse every write of a user without this document.
  await userReference.delete();
  await firestore.doc(`publicProfiles/${userId}`).delete();
  await deleteMatches(queryUserEntries(userId));

  const request = await firestore.doc(`deletionRequests/${userId}`).get();
  await anonymizeReports(userId, request.get('shouldRemoveContent') ?? false);
  await deleteChatRecords(userId);
  await eraseModerationRecords(userId);
  await detachMember({userId, now});
  for (const collection of await userReference.listCollections()) {
    await deleteMatches(collection);
  }
  await request.ref.delete();
}

// The Auth emulator fires first-generation triggers. failurePolicy turns retries on.
export const eraseAccount = runWith({
  ...DEFAULT_OPTIONS,
  failurePolicy: true,
  memory: '512MB',
  timeoutSeconds: 540,
})
  .auth.user()
  .onDelete(user => handleEraseAccount({userId: user.uid, now: new Date()}));
