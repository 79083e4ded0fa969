import {doc} from 'firebase/firestore';
import {subscribeToDocument} from './documents';

export function subscribeToPublicProfile({firestore}, userId, observer) {
  return subscribeToDocument(
    doc(firestore, 'publicProfiles', userId),
    observer,
  );
}
