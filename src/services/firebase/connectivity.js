import {disableNetwork, enableNetwork} from 'firebase/firestore';

/**
 * On React Native the SDK cannot observe connectivity, so after a reconnection it would keep
 * rejecting reads until its backoff, of up to 60 s, ends.
 */
export function setFirestoreConnectivity({firestore}, isOnline) {
  return isOnline ? enableNetwork(firestore) : disableNetwork(firestore);
}
