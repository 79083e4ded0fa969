// An area is a circle `{center, radiusMeters}`, a `{box}`, or the intersection of both.
// A box is [minLon, minLat, maxLon, maxLat]; minLon > maxLon crosses the antimeridian.
import {
  getDistanceMeters,
  isInsideBoundingBox,
  RADIANS_PER_DEGREE,
} from '@tidypin/domain';

export function isInsideArea(position, {center, radiusMeters, box}) {
  return (
    (!box || isInsideBoundingBox(position, box)) &&
    (!center || getDistanceMeters(center, position) <= radiusMeters)
  );
}

function getDistanceToMeridian(position, lon, minLat, maxLat) {
  // The shortest path to a meridian bends towards the pole.
  const latRadians = position.lat * RADIANS_PER_DEGREE;
  const lonRadians = (lon - position.lon) * RADIANS_PER_DEGREE;
  const nearestLat =
    Math.atan2(
      Math.sin(latRadians),
      Math.cos(latRadians) * Math.cos(lonRadians),
    ) / RADIANS_PER_DEGREE;
  const lat = Math.min(Math.max(nearestLat, minLat), maxLat);
  return getDistanceMeters(position, {lat, lon});
}

/** Returns the distance in metres from `position` to the nearest point of a geohash cell. */
export function getDistanceToCell(position, cell) {
  const [minLon, minLat, maxLon, maxLat] = cell.box;
  const isBetweenEdges = position.lon >= minLon && position.lon <= maxLon;
  const longitudes = isBetweenEdges ? [position.lon] : [minLon, maxLon];
  return Math.min(
    ...longitudes.map(lon =>
      getDistanceToMeridian(position, lon, minLat, maxLat),
    ),
  );
}

function intersectsBox(cell, [minLon, minLat, maxLon, maxLat]) {
  const [west, south, east, north] = cell.box;
  const intersectsLon =
    minLon <= maxLon
      ? east >= minLon && west <= maxLon
      : east >= minLon || west <= maxLon;
  return intersectsLon && north >= minLat && south <= maxLat;
}

export function intersectsArea(cell, {center, radiusMeters, box}) {
  return (
    (!box || intersectsBox(cell, box)) &&
    (!center || getDistanceToCell(center, cell) <= radiusMeters)
  );
}

/** Returns copies of `documents` with distanceMeters from `origin`, nearest first. */
export function sortByDistance(documents, origin) {
  return documents
    .map(document => ({
      ...document,
      distanceMeters: getDistanceMeters(origin, document),
    }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
}
