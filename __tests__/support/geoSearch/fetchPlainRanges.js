import {geohashQueryBounds} from 'geofire-common';

/** The baseline: every document in the ranges of geohashQueryBounds. */
export function fetchPlainRanges(index, {center, radiusMeters}) {
  return Promise.all(
    geohashQueryBounds([center.lat, center.lon], radiusMeters).map(range =>
      index.fetchRange(range, {pageSize: 1_000_000}),
    ),
  );
}
