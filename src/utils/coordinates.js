import {RADIANS_PER_DEGREE} from '@tidypin/domain';

const METERS_PER_LATITUDE_DEGREE = 111_320;

/** Converts `{lat, lon}` to the `{latitude, longitude}` of react-native-maps. */
export function toCoordinate({lat, lon}) {
  return {latitude: lat, longitude: lon};
}

export function toPosition({latitude, longitude}) {
  return {lat: latitude, lon: longitude};
}

/** Returns the map region that fits a circle of radiusMeters around `center`. */
export function getRegionAround(center, radiusMeters) {
  const latitudeDelta = (2 * radiusMeters) / METERS_PER_LATITUDE_DEGREE;
  const longitudeDelta =
    latitudeDelta / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    ...toCoordinate(center),
    latitudeDelta,
    longitudeDelta: Math.min(longitudeDelta, 360),
  };
}
