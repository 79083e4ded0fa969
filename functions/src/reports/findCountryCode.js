import * as logger from 'firebase-functions/logger';

// country-coder follows de facto borders. These Wikidata ids restore the ISO 3166-1 assignment.
const COUNTRY_OVERRIDES = {
  Q7835: 'UA', // Crimea
  Q644636: 'CY', // The whole island of Cyprus
};

function getAssignedCode({iso1A2, isoStatus}) {
  return isoStatus === 'official' || iso1A2 === 'XK' ? iso1A2 : undefined;
}

/** Returns the ISO 3166-1 alpha-2 code, or null on the open sea and when the lookup fails. */
export async function findCountryCode({lat, lon}) {
  try {
    const {featuresContaining} = await import('@rapideditor/country-coder');
    // Features are ordered from the smallest region to the largest.
    const regions = featuresContaining([lon, lat]).map(
      feature => feature.properties,
    );
    return (
      regions.map(region => COUNTRY_OVERRIDES[region.wikidata]).find(Boolean) ??
      regions.map(getAssignedCode).find(Boolean) ??
      null
    );
  } catch (error) {
    logger.error('Country lookup failed; countryCode is null', error);
    return null;
  }
}
