import {I18nManager} from 'react-native';
import {getCountry, getLocales} from 'react-native-localize';
import RNRestart from 'react-native-restart';

/** Android kills the process, so the caller flushes persisted state first. */
function restartWithDirection(isRightToLeft) {
  // forceRTL(false) alone leaves a phone whose system language is Arabic mirrored.
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
  RNRestart.restart();
}

export const locale = {
  getPreferredLanguages: () =>
    getLocales().map(({languageCode}) => languageCode),
  getCountryCode: () => getCountry(),
  isRightToLeft: () => I18nManager.isRTL,
  restartWithDirection,
};
