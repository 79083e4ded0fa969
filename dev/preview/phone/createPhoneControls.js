import {signInWithEmailAndPassword} from 'firebase/auth';
import {createI18n} from '../../../src/i18n/createI18n';
import {navigationRef} from '../../../src/navigation/navigationRef';
import {applyDeviceState} from '../../fakes/deviceState';
import {isMenuMounted, openRoute} from '../../openRoute';
import {DEMO_REPORT_IDS} from '../../seed/demoIds';

const TEST_PUSH_MESSAGE = {
  type: 'reportCleaned',
  targetId: DEMO_REPORT_IDS.cleaned,
  actorId: null,
  action: null,
  reason: null,
};

function findLastVisible(selector) {
  return [...document.querySelectorAll(selector)].findLast(element =>
    element.checkVisibility(),
  );
}

function fillInput(input, text) {
  // React ignores a value that is assigned through the element's own setter.
  Reflect.set(window.HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new window.Event('input', {bubbles: true}));
}

/** Returns false if no sign-in form is on screen. */
function fillLogin({email, password}) {
  const emailInput = findLastVisible('input[type=email]');
  const passwordInput = findLastVisible('input[autocomplete=current-password]');
  if (!emailInput || !passwordInput) {
    return false;
  }
  fillInput(emailInput, email);
  fillInput(passwordInput, password);
  return true;
}

/** What the control panel, the screenshots and the end-to-end tests call, as window.phoneControls. */
export function createPhoneControls(services) {
  return {
    fillLogin,
    isMenuMounted,
    openRoute,
    isNavigationReady: () => navigationRef.isReady(),
    emitTestPushMessage: () =>
      services.pushChannel.emitMessage(TEST_PUSH_MESSAGE),
    setDevice: changes => applyDeviceState(services, changes),
    async signIn({email, password}) {
      await signInWithEmailAndPassword(services.firebase.auth, email, password);
    },
    translateText(language, text, values) {
      const i18n = createI18n(language);
      return i18n.exists(text, values) ? i18n.t(text, values) : text;
    },
  };
}
