import {initializeApp} from 'firebase/app';
import {getReactNativePersistence, initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {storage} from './storage';

export function createFirebase(firebaseOptions) {
  const app = initializeApp(firebaseOptions);
  return {
    // getAuth would keep the session in memory only.
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(storage),
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
