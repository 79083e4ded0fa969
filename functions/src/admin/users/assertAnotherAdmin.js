import {firestore} from '../../core/firebase.js';
import {createRefusal} from '../../core/refusal.js';

/** Throws `last-admin` unless an unsuspended admin other than userId exists. */
export async function assertAnotherAdmin(transaction, userId) {
  const {docs} = await transaction.get(
    firestore
      .collection('users')
      .where('role', '==', 'admin')
      .where('isSuspended', '==', false)
      .limit(2),
  );
  if (!docs.some(document => document.id !== userId)) {
    throw createRefusal(
      'last-admin',
      `users/${userId} is the last active admin`,
    );
  }
}
