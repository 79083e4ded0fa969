import {normalizeSearchText} from '@tidypin/domain';
import {onDocumentUpdated} from 'firebase-functions/firestore';
import {firestore} from '../core/firebase.js';
import {DEFAULT_OPTIONS} from '../core/options.js';
import {runTransaction} from '../core/runTransaction.js';
import {queryUserEntries} from '../rankings/queryUserEntries.js';

// Events repeat and arrive out of order, so this copies the current name, not the event's.
function copyDisplayName(userId) {
  return runTransaction(async transaction => {
    const user = await transaction.get(firestore.doc(`users/${userId}`));
    if (!user.exists) {
      return;
    }
    const displayName = user.get('displayName');
    const entries = await queryUserEntries(userId).get();

    transaction.update(user.ref, {
      searchName: normalizeSearchText(displayName),
    });
    transaction.set(firestore.doc(`publicProfiles/${userId}`), {displayName});
    for (const {ref} of entries.docs) {
      transaction.update(ref, {displayName});
    }
  });
}

export const syncDisplayName = onDocumentUpdated(
  {...DEFAULT_OPTIONS, document: 'users/{userId}', retry: true},
  async ({data, params}) => {
    if (data.before.get('displayName') !== data.after.get('displayName')) {
      await copyDisplayName(params.userId);
    }
  },
);
