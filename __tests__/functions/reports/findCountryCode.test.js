import {findCountryCode} from '../../../functions/src/reports/findCountryCode';

test.each([
  ['Paris', 'FR', 48.85, 2.35],
  ['London', 'GB', 51.5, -0.1],
  ['New York', 'US', 40.7, -74],
  ['Nairobi', 'KE', -1.29, 36.82],
  ['Sydney', 'AU', -33.87, 151.21],
  ['Cayenne', 'GF', 4.92, -52.31],
  ['San Juan', 'PR', 18.4, -66.1],
  ['Hong Kong', 'HK', 22.3, 114.17],
  ['Ceuta', 'ES', 35.89, -5.32],
  ['Simferopol', 'UA', 44.95, 34.1],
  ['Kyrenia', 'CY', 35.33, 33.32],
  ['Pristina', 'XK', 42.66, 21.16],
  ['the open Atlantic', null, 30, -30],
])('assigns %s the code %s', async (_, expectedCode, lat, lon) => {
  expect(await findCountryCode({lat, lon})).toBe(expectedCode);
});
