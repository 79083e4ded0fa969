import {RADIANS_PER_DEGREE} from '@tidypin/domain';

const EARTH_RADIUS_METERS = 6_371_000;

/** Returns the position `meters` away; bearing 0 is north. Accurate within a city. */
export function offsetPosition({lat, lon}, meters, bearingDegrees = 0) {
  const arcDegrees = meters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const bearingRadians = bearingDegrees * RADIANS_PER_DEGREE;
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    lat: lat + arcDegrees * Math.cos(bearingRadians),
    lon: lon + (arcDegrees * Math.sin(bearingRadians)) / lonScale,
  };
}
