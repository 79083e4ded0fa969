// A cell `{box, bitCount}` holds the positions whose geohashes share their first bitCount bits.
import {getGeohash} from '@tidypin/domain';
import {geohashQuery} from 'geofire-common';
import {intersectsArea} from './areas';

// A stored geohash has 10 characters of 5 bits.
export const MAX_BIT_COUNT = 50;

const WORLD_CELL = {box: [-180, -90, 180, 90], bitCount: 0};

function getCellCenter({box: [minLon, minLat, maxLon, maxLat]}) {
  return {lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2};
}

/** Returns the geohashes `[start, end)` of a cell. */
export function getCellRange(cell) {
  return geohashQuery(getGeohash(getCellCenter(cell)), cell.bitCount);
}

/** Geohash bits halve the longitude and the latitude in turn. */
function bisectCell(cell) {
  const [minLon, minLat, maxLon, maxLat] = cell.box;
  const {lat, lon} = getCellCenter(cell);
  const boxes =
    cell.bitCount % 2 === 0
      ? [
          [minLon, minLat, lon, maxLat],
          [lon, minLat, maxLon, maxLat],
        ]
      : [
          [minLon, minLat, maxLon, lat],
          [minLon, lat, maxLon, maxLat],
        ];
  return boxes.map(box => ({box, bitCount: cell.bitCount + 1}));
}

/** Returns the finest grid of at most maxCellCount cells that covers `area` within parentCell. */
export function coverArea(area, maxCellCount, parentCell = WORLD_CELL) {
  let cells = [parentCell];
  while (cells.length > 0 && cells[0].bitCount < MAX_BIT_COUNT) {
    const finerCells = cells
      .flatMap(bisectCell)
      .filter(cell => intersectsArea(cell, area));
    if (finerCells.length > maxCellCount) {
      break;
    }
    cells = finerCells;
  }
  return cells;
}
