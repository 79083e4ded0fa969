import {distanceBetween, geohashForLocation} from 'geofire-common';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function getGeohash({lat, lon}) {
  return geohashForLocation([lat, lon]);
}

/** Returns the haversine distance between two `{lat, lon}` positions. */
export function getDistanceMeters(origin, destination) {
  return (
    distanceBetween(
      [origin.lat, origin.lon],
      [destination.lat, destination.lon],
    ) * 1000
  );
}

/** Edges are inclusive. A box with minLon > maxLon crosses the antimeridian. */
export function isInsideBoundingBox(
  {lat, lon},
  [minLon, minLat, maxLon, maxLat],
) {
  const isLonInside =
    minLon <= maxLon
      ? lon >= minLon && lon <= maxLon
      : lon >= minLon || lon <= maxLon;
  return isLonInside && lat >= minLat && lat <= maxLat;
}
