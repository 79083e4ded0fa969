import fc from 'fast-check';
import {
  getCoveringPrefixes,
  getGeohashPrefixes,
} from '../../../functions/src/organisations/geohashPrefixes';

test('covers each corner of any territory with exactly one prefix', () => {
  // Multiples of 11.25 are edges of geohash cells.
  const createDegrees = limit =>
    fc.oneof(
      fc
        .integer({min: -limit * 1e5, max: limit * 1e5})
        .map(value => value / 1e5),
      fc
        .integer({min: -limit / 11.25, max: limit / 11.25})
        .map(value => value * 11.25),
    );
  const span = fc.constantFrom(0.001, 0.05, 0.3, 2, 11.25, 100, 359.99);

  fc.assert(
    fc.property(
      createDegrees(180),
      createDegrees(90),
      span,
      span,
      (minLon, minLat, lonSpan, latSpan) => {
        const maxLon = minLon + lonSpan - (minLon + lonSpan > 180 ? 360 : 0);
        const maxLat = Math.min(minLat + latSpan, 90);
        const prefixes = getCoveringPrefixes([minLon, minLat, maxLon, maxLat]);
        const corners = [minLat, maxLat].flatMap(lat =>
          [minLon, maxLon].map(lon => ({lat, lon})),
        );
        return corners.every(
          corner =>
            prefixes.filter(prefix =>
              getGeohashPrefixes(corner).includes(prefix),
            ).length === 1,
        );
      },
    ),
    {numRuns: 500, seed: 1},
  );
});
