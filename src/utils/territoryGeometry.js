// A territory is [minLon, minLat, maxLon, maxLat]; minLon > maxLon crosses the antimeridian.
import {getDistanceMeters, RADIANS_PER_DEGREE} from '@tidypin/domain';
import {
  getLongitudeSpan,
  getRegionLongitudeSpan,
  wrapLongitude,
} from './boundingBoxes';

const MAX_MAP_LATITUDE = 85;
const COORDINATE_DECIMAL_COUNT = 5;

function clampLatitude(lat) {
  return Math.max(-MAX_MAP_LATITUDE, Math.min(lat, MAX_MAP_LATITUDE));
}

/** Returns the Web Mercator y coordinate, scaled like degrees of longitude. */
function projectLatitude(lat) {
  const latRadians = clampLatitude(lat) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(latRadians)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(y) {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns width / height as drawn on the map. */
export function getTerritoryAspectRatio(territoryBBox) {
  const [, minLat, , maxLat] = territoryBBox;
  return (
    getLongitudeSpan(territoryBBox) /
    (projectLatitude(maxLat) - projectLatitude(minLat))
  );
}

/** Returns the map region of which the territory fills fillFraction in each direction. */
export function getTerritoryRegion(territoryBBox, fillFraction = 0.8) {
  const [minLon, minLat, , maxLat] = territoryBBox;
  const lonSpan = getLongitudeSpan(territoryBBox);
  const latMargin = ((maxLat - minLat) * (1 / fillFraction - 1)) / 2;
  const south = clampLatitude(minLat - latMargin);
  const north = clampLatitude(maxLat + latMargin);
  return {
    latitude: (south + north) / 2,
    longitude: wrapLongitude(minLon + lonSpan / 2),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(lonSpan / fillFraction, 360),
  };
}

/** Returns the polygon's vertices. Maps join vertices the short way round, so each edge has thirds. */
export function getTerritoryOutline(territoryBBox) {
  const [minLon, minLat, , maxLat] = territoryBBox;
  const longitudes = [0, 1, 2, 3].map(index =>
    wrapLongitude(minLon + (getLongitudeSpan(territoryBBox) * index) / 3),
  );
  return [
    ...longitudes.map(longitude => ({latitude: minLat, longitude})),
    ...longitudes.map(longitude => ({latitude: maxLat, longitude})).reverse(),
  ];
}

/** Returns the territory under a centred frame that covers the given fractions of the map. */
export function getFramedTerritory(region, {widthFraction, heightFraction}) {
  const {latitude, longitude, latitudeDelta} = region;
  const halfWidth = (getRegionLongitudeSpan(region) * widthFraction) / 2;
  const bottom = projectLatitude(latitude - latitudeDelta / 2);
  const top = projectLatitude(latitude + latitudeDelta / 2);
  const margin = ((top - bottom) * (1 - heightFraction)) / 2;
  return [
    wrapLongitude(longitude - halfWidth),
    unprojectLatitude(bottom + margin),
    wrapLongitude(longitude + halfWidth),
    unprojectLatitude(top - margin),
  ].map(degrees => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
}

/** The width is measured along the territory's middle latitude. */
export function getTerritorySize(territoryBBox) {
  const [, minLat, , maxLat] = territoryBBox;
  const lat = (minLat + maxLat) / 2;
  return {
    widthMeters:
      getLongitudeSpan(territoryBBox) *
      getDistanceMeters({lat, lon: 0}, {lat, lon: 1}),
    heightMeters: getDistanceMeters(
      {lat: minLat, lon: 0},
      {lat: maxLat, lon: 0},
    ),
  };
}
