import {disableNetwork, enableNetwork} from 'firebase/firestore';

// enableNetwork on an enabled instance opens a second listen stream, which crashes the SDK.
const disabledInstances = new WeakSet();

/**
 * On React Native the SDK cannot observe connectivity, so after a reconnection it would keep
 * rejecting reads until its backoff, of up to 60 s, ends.
 */
export async function setFirestoreConnectivity({firestore}, isOnline) {
  if (!isOnline) {
    disabledInstances.add(firestore);
    await disableNetwork(firestore);
  } else if (disabledInstances.delete(firestore)) {
    await enableNetwork(firestore);
  }
}
