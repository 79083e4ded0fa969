import './pluralRules';
import {createInstance} from 'i18next';
import {formatNumber} from './formatters';
import {DEFAULT_LANGUAGE} from './languages';
import {translations} from './translations';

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
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: {escapeValue: false},
  });
  i18n.services.formatter.add('number', (value, code) =>
    formatNumber(value, code),
  );
  return i18n;
}
