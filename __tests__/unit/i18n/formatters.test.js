import {HOUR_MS} from '@tidypin/domain';
import {searchCountries} from '../../../src/i18n/countries';
import {createI18n} from '../../../src/i18n/createI18n';
import {createFormatters} from '../../../src/i18n/formatters';
import {findSupportedLanguage} from '../../../src/i18n/languages';

const getFormatters = language =>
  createFormatters(createI18n(language).t, language);

test.each([
  ['en', 139.6, '140 m'],
  ['en', 999.7, '1 km'],
  ['en', 1240, '1.2 km'],
  ['en', 18_400, '18 km'],
  ['de', 1240, '1,2 km'],
  ['ar', 300, '300 م'],
  ['zh', 1240, '1.2 公里'],
])(
  'formats a distance in %s: %d meters is %s',
  (language, distanceMeters, expected) => {
    expect(getFormatters(language).formatDistance(distanceMeters)).toBe(
      expected,
    );
  },
);

test.each([
  ['en', 2.9 * HOUR_MS, '2 hours ago'],
  ['fr', 2 * HOUR_MS, 'il y a 2 heures'],
  ['ar', 2 * HOUR_MS, 'منذ ساعتين'],
  ['ar', 3 * HOUR_MS, 'منذ 3 ساعات'],
  ['en', 20_000, 'just now'],
  ['en', -HOUR_MS, 'just now'],
])('formats an age in %s: %d ms is "%s"', (language, ageMs, expected) => {
  expect(getFormatters(language).formatRelativeTime(Date.now() - ageMs)).toBe(
    expected,
  );
});

test.each([
  ['en', 'US', 'United States'],
  ['en', 'CN', 'China'],
  ['fr', 'DE', 'Allemagne'],
  ['zh', 'XK', '科索沃'],
])('names a country in %s: %s is %s', (language, countryCode, expected) => {
  expect(getFormatters(language).formatCountry(countryCode)).toBe(expected);
});

test('country search ignores letter case and diacritics', () => {
  expect(searchCountries(' BRESIL', 'fr')).toEqual([
    {countryCode: 'BR', name: 'Brésil'},
  ]);
});

test.each([
  [['nl', 'de', 'en'], 'de'],
  [['he'], 'en'],
])('the preferred languages %j select %s', (preferredLanguages, expected) => {
  expect(findSupportedLanguage(preferredLanguages)).toBe(expected);
});
