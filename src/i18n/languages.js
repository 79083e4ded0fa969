import {LANGUAGES} from '@tidypin/domain';

export const DEFAULT_LANGUAGE = 'en';

/** Each language is named in itself, so that a user can find theirs in any other. */
export const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  ar: 'العربية',
  zh: '中文',
};

export function isRightToLeftLanguage(language) {
  return language === 'ar';
}

export function findSupportedLanguage(preferredLanguages) {
  return (
    preferredLanguages.find(language => LANGUAGES.includes(language)) ??
    DEFAULT_LANGUAGE
  );
}
