import {geohashQueryBounds} from 'geofire-common';
import {isInsideArea} from './areas';
import {coverArea, getCellRange} from './geohashCells';
import {countCells, loadCell, mergeSummaries, sumField} from './summaries';

// geohashQueryBounds measures on an ellipsoid, so it can miss the edge of the haversine circle.
const RADIUS_MARGIN = 1.01;

const BOX_RANGE_COUNT = 4;

// A count this low says less than the pins would.
const MAX_PINNED_CELL_COUNT = 2;

function getAreaRanges(area) {
  if (area.box) {
    return coverArea(area, BOX_RANGE_COUNT).map(getCellRange);
  }
  const {lat, lon} = area.center;
  return geohashQueryBounds([lat, lon], area.radiusMeters * RADIUS_MARGIN);
}

/** Returns every match in `area`, or null if its geohash ranges hold more than readBudget. */
async function fetchSparseArea(index, area, readBudget) {
  const ranges = await Promise.all(
    getAreaRanges(area).map(async range => ({
      range,
      count: await index.countRange(range, readBudget + 1),
    })),
  );
  if (sumField(ranges, 'count') > readBudget) {
    return null;
  }

  const pages = await Promise.all(
    ranges
      .filter(({count}) => count > 0)
      .map(({range}) => index.fetchRange(range, {pageSize: readBudget + 1})),
  );
  const hasGrownSinceCount = pages.some(page => page.nextCursor);
  return hasGrownSinceCount
    ? null
    : pages
        .flatMap(page => page.items)
        .filter(item => isInsideArea(item, area));
}

/**
 * Returns the summary of `area`: its documents if there are few, and otherwise counts on a grid.
 * `index` is `{countRange, fetchRange, limits}`; see services/firebase/geoIndex.js.
 */
export async function summarizeArea(index, area) {
  const {readBudget, maxCellCount} = index.limits;
  const documents = await fetchSparseArea(index, area, readBudget);
  if (documents) {
    return {documents, cells: []};
  }

  // The grid fits the area more tightly than the ranges, so it may hold few documents after all.
  const grid = coverArea(area, maxCellCount);
  const cells = await countCells(index, area, grid);
  const isWithinBudget = grid.length + sumField(cells, 'count') <= readBudget;
  return mergeSummaries(
    await Promise.all(
      cells.map(cell =>
        isWithinBudget || cell.count <= MAX_PINNED_CELL_COUNT
          ? loadCell(index, area, cell, readBudget)
          : {documents: [], cells: [cell]},
      ),
    ),
  );
}
