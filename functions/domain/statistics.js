/** The counter key of reports whose countryCode is null. */
export const UNKNOWN_COUNTRY_KEY = 'unknown';
