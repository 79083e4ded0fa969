import {UNKNOWN_COUNTRY_KEY} from '@tidypin/domain';

/** Ranks the known countries that have a cleanup. Equal counts share a rank: 1, 2, 2, 4. */
export function rankCountries(countryCounts) {
  const countries = countryCounts
    .filter(
      ({key, cleanedCount}) => key !== UNKNOWN_COUNTRY_KEY && cleanedCount > 0,
    )
    .sort(
      (first, second) =>
        second.cleanedCount - first.cleanedCount ||
        first.key.localeCompare(second.key),
    );
  const cleanedCounts = countries.map(country => country.cleanedCount);
  return countries.map(({key, cleanedCount}) => ({
    countryCode: key,
    cleanedCount,
    rank: cleanedCounts.indexOf(cleanedCount) + 1,
  }));
}
