import {collection, orderBy, query} from 'firebase/firestore';
import {subscribeToDocuments} from './documents';

export function subscribeToCategories({firestore}, observer) {
  return subscribeToDocuments(
    query(collection(firestore, 'categories'), orderBy('order')),
    observer,
  );
}
