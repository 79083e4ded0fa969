import {getDistanceMeters} from '@tidypin/domain';
import {wrapLongitude} from '../../../utils/boundingBoxes';
import {getRegionAround} from '../../../utils/coordinates';

/** Moves `position` straight away from `obstacle`, or north if they coincide, until it is clearanceMeters from it. */
export function moveClearOf(position, obstacle, clearanceMeters) {
  const distanceMeters = getDistanceMeters(position, obstacle);
  if (distanceMeters >= clearanceMeters) {
    return position;
  }
  const {latitudeDelta, longitudeDelta} = getRegionAround(
    obstacle,
    clearanceMeters,
  );
  const bearingRadians = Math.atan2(
    wrapLongitude(position.lon - obstacle.lon) / longitudeDelta,
    (position.lat - obstacle.lat) / latitudeDelta,
  );
  return {
    lat: obstacle.lat + (Math.cos(bearingRadians) * latitudeDelta) / 2,
    lon: wrapLongitude(
      obstacle.lon + (Math.sin(bearingRadians) * longitudeDelta) / 2,
    ),
  };
}
