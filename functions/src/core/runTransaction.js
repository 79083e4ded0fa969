import {GrpcStatus} from 'firebase-admin/firestore';
import {firestore} from './firebase.js';

const CLOSED_TRANSACTION_DETAILS = 'Transaction is invalid or closed.';

/**
 * `firestore.runTransaction`, which also retries an attempt that contention aborts during a read.
 * The SDK resends that read in the closed transaction, and retries only if the resulting error
 * has the code ABORTED or says "transaction has expired".
 */
export function runTransaction(update, options) {
  return firestore.runTransaction(async transaction => {
    try {
      return await update(transaction);
    } catch (error) {
      if (error.details === CLOSED_TRANSACTION_DETAILS) {
        error.code = GrpcStatus.ABORTED;
      }
      throw error;
    }
  }, options);
}
