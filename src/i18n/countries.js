import {normalizeSearchText} from '@tidypin/domain';
import ar from 'i18n-iso-countries/langs/ar.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import it from 'i18n-iso-countries/langs/it.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import zh from 'i18n-iso-countries/langs/zh.json';

// Hermes has no Intl.DisplayNames, so the names are bundled.
const COUNTRY_TABLES = {en, fr, es, de, it, pt, ar, zh};

// For these codes, the English table lists the formal name first and the everyday name second.
const FORMALLY_NAMED_CODES = ['CN', 'IR', 'RU', 'TW', 'TZ', 'US'];

function getCountryNames(countryCode, language) {
  return [
    COUNTRY_TABLES[language].countries[countryCode] ?? countryCode,
  ].flat();
}

export function isCountryCode(countryCode) {
  return countryCode in en.countries;
}

export function getCountryName(countryCode, language) {
  const [firstName, secondName] = getCountryNames(countryCode, language);
  return language === 'en' && FORMALLY_NAMED_CODES.includes(countryCode)
    ? secondName
    : firstName;
}

/** Returns the `{countryCode, name}` of each country with a name that contains searchText. */
export function searchCountries(searchText, language) {
  const normalizedText = normalizeSearchText(searchText);
  const collator = new Intl.Collator(language);
  return Object.keys(en.countries)
    .filter(countryCode =>
      [
        ...getCountryNames(countryCode, language),
        ...getCountryNames(countryCode, 'en'),
      ].some(name => normalizeSearchText(name).includes(normalizedText)),
    )
    .map(countryCode => ({
      countryCode,
      name: getCountryName(countryCode, language),
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
