import {getGeohash} from '@tidypin/domain';
import {offsetPosition} from '../../../dev/seed/offsetPosition';
import {wrapLongitude} from '../../../src/utils/boundingBoxes';

/** Returns `{id, lat, lon, geohash}` for the position `meters` from `origin`. */
export function createDocument(id, origin, meters = 0, bearingDegrees = 0) {
  const {lat, lon} = offsetPosition(origin, meters, bearingDegrees);
  const position = {lat, lon: wrapLongitude(lon)};
  return {id, ...position, geohash: getGeohash(position)};
}
