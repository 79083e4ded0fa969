import {onTestFinished} from './jest/onTestFinished';

// firebase/firestore re-exports this module through getters, so its callers see the spy.
const firestoreSdk = require('@firebase/firestore');

/** Returns a function that counts the Firestore listeners that began after this call and still run. */
export function spyOnListeners() {
  const activeListeners = new Set();
  const {onSnapshot} = firestoreSdk;
  const spy = jest
    .spyOn(firestoreSdk, 'onSnapshot')
    .mockImplementation((...args) => {
      const unsubscribe = onSnapshot(...args);
      activeListeners.add(unsubscribe);
      return () => {
        activeListeners.delete(unsubscribe);
        unsubscribe();
      };
    });
  onTestFinished(() => spy.mockRestore());
  return () => activeListeners.size;
}
