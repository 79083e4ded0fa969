import {firestore} from '../../core/firebase.js';
import {queryFlags} from './queryFlags.js';

/** Resolves the target's open flags. If it has any, addWrites(transaction, flags) joins the commit. */
export async function resolveFlags({target, now, addWrites}) {
  await firestore.runTransaction(async transaction => {
    const {docs} = await transaction.get(
      queryFlags(target).where('status', '==', 'open'),
    );
    if (docs.length === 0) {
      return;
    }
    for (const {ref} of docs) {
      // The copy of a private message is kept only until the decision.
      transaction.update(ref, {
        status: 'resolved',
        resolvedAt: now,
        messageText: null,
      });
    }
    addWrites?.(
      transaction,
      docs.map(document => document.data()),
    );
  });
}
