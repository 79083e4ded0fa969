import './pluralRules';
import {createInstance} from 'i18next';
import {isolateDirection} from '../utils/isolateDirection';
import {formatNumber} from './formatters';
import {DEFAULT_LANGUAGE, isRightToLeftLanguage} from './languages';
import {translations} from './translations';

/**
 * A right-to-left sentence would show "Maya K." as ".Maya K". Values without final punctuation
 * get no isolates, so that a code or an e-mail address can be copied.
 */
function escapeValue(value, language) {
  return isRightToLeftLanguage(language) && /[.!?)]$/.test(value)
    ? isolateDirection(value)
    : value;
}

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: Object.fromEntries(
      Object.entries(translations).map(([code, translation]) => [
        code,
        {translation},
      ]),
    ),
    initAsync: false,
    // React Native renders strings as text, so this replaces the default HTML escaping.
    interpolation: {escape: value => escapeValue(value, i18n.language)},
  });
  i18n.services.formatter.add('number', (value, code) =>
    formatNumber(value, code),
  );
  return i18n;
}
