import {doc} from 'firebase/firestore';
import {subscribeToDocument} from './documents';

export function subscribeToOrganisation({firestore}, orgId, observer) {
  return subscribeToDocument(doc(firestore, 'organisations', orgId), observer);
}
