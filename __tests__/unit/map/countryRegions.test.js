import englishCountries from 'i18n-iso-countries/langs/en.json';
import {findCountryCode} from '../../../functions/src/reports/findCountryCode';
import {toPosition} from '../../../src/utils/coordinates';
import {getCountryRegion} from '../../../src/utils/countryRegions';

test('the region of every selectable country is centred inside that country', async () => {
  const countryCodes = Object.keys(englishCountries.countries);

  const codesAtCenters = await Promise.all(
    countryCodes.map(code =>
      findCountryCode(toPosition(getCountryRegion(code))),
    ),
  );

  expect(codesAtCenters).toEqual(countryCodes);
});

test('an unknown country gets a region wider than any country', () => {
  expect(getCountryRegion('ZZ').latitudeDelta).toBeGreaterThan(
    getCountryRegion('RU').latitudeDelta,
  );
});
