import {wrapLongitude} from '../../utils/boundingBoxes';
import {getTerritoryRegion} from '../../utils/territoryGeometry';

// About 100 m, so that a single bin has streets around it.
const MARGIN_DEGREES = 0.001;

function getRange(values) {
  return [
    values.reduce((min, value) => Math.min(min, value)) - MARGIN_DEGREES,
    values.reduce((max, value) => Math.max(max, value)) + MARGIN_DEGREES,
  ];
}

/** Returns the map region that fits `bins`, also in a territory across the antimeridian. */
export function getBinsRegion(bins, [territoryMinLon]) {
  const [minLat, maxLat] = getRange(bins.map(({lat}) => lat));
  const [minLon, maxLon] = getRange(
    bins.map(({lon}) => (lon < territoryMinLon ? lon + 360 : lon)),
  ).map(wrapLongitude);
  return getTerritoryRegion([minLon, minLat, maxLon, maxLat]);
}
