import {BackHandler} from 'react-native';
import {navigationRef} from '../../../src/navigation/navigationRef';

const BACKDROP_SELECTOR = '[data-testid="modal-backdrop"]';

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
    // On the web, Paper's Modal registers no back handler.
    const backdrop = [...document.querySelectorAll(BACKDROP_SELECTOR)].at(-1);
    if (backdrop) {
      backdrop.click();
      return;
    }
    const isHandled = [...handlers].reverse().some(handler => handler());
    if (!isHandled && navigationRef.canGoBack()) {
      navigationRef.goBack();
    }
  });
}
