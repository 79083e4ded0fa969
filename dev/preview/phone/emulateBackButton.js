import {BackHandler} from 'react-native';
import {navigationRef} from '../../../src/navigation/navigationRef';

/** Makes Escape act as Android's back button. react-native-web has no BackHandler. */
export function emulateBackButton() {
  const handlers = new Set();
  BackHandler.addEventListener = (eventName, handler) => {
    handlers.add(handler);
    return {remove: () => handlers.delete(handler)};
  };
  window.addEventListener('keydown', event => {
    // react-native-web's Modal handles Escape itself.
    if (event.key !== 'Escape' || event.target.closest('[aria-modal]')) {
      return;
    }
    const isHandled = [...handlers].reverse().some(handler => handler());
    if (!isHandled && navigationRef.canGoBack()) {
      navigationRef.goBack();
    }
  });
}
