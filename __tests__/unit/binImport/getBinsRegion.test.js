import {getBinsRegion} from '../../../src/screens/binImport/getBinsRegion';

test('shows the streets around a single bin', () => {
  const region = getBinsRegion(
    [{lat: 55.95, lon: -3.19}],
    [-3.45, 55.8, -3.05, 56.01],
  );

  expect(region.longitude).toBeCloseTo(-3.19, 6);
  expect(region.latitudeDelta).toBeCloseTo(0.0025, 6);
});

test('takes the short way across the antimeridian', () => {
  const bins = [
    {lat: -17, lon: 179.5},
    {lat: -17, lon: -178.5},
  ];

  const region = getBinsRegion(bins, [177, -19, -178, -16]);

  expect(region.longitude).toBeCloseTo(-179.5, 6);
  expect(region.longitudeDelta).toBeCloseTo(2.5, 1);
});
