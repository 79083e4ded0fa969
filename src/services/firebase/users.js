import {doc, updateDoc} from 'firebase/firestore';
import {callFunction} from './callFunction';
import {fetchDocument, subscribeToDocument} from './documents';

export function createProfile(
  firebase,
  {displayName, countryCode, language, hasConsented},
) {
  return callFunction(firebase, 'createProfile', {
    displayName,
    countryCode,
    language,
    hasConsented,
  });
}

export function subscribeToProfile({firestore}, userId, observer) {
  return subscribeToDocument(doc(firestore, 'users', userId), observer);
}

/** `fields` may use dotted paths, such as 'settings.notifications.message'. */
export function updateProfile({firestore}, userId, fields) {
  return updateDoc(doc(firestore, 'users', userId), fields);
}

export function fetchPublicProfile({firestore}, userId) {
  return fetchDocument(doc(firestore, 'publicProfiles', userId));
}
