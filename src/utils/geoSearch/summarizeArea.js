import {containsBox} from '../boundingBoxes';
import {coverArea} from './geohashCells';
import {countCells, loadCell, mergeSummaries, sumField} from './summaries';

// geohashQueryBounds covers a circle with up to 9 ranges, so this grid is at least as tight.
// Unlike that function, it misses no position on the circle's edge or across a pole.
const COARSE_CELL_COUNT = 9;

// A count this low says less than the pins would.
const MAX_PINNED_CELL_COUNT = 2;

async function loadCells(index, area, cells, shouldLoad = () => true) {
  const pageSize = index.limits.readBudget + 1;
  return mergeSummaries(
    await Promise.all(
      cells.map(cell =>
        shouldLoad(cell)
          ? loadCell(index, area, cell, pageSize)
          : {documents: [], cells: [cell]},
      ),
    ),
  );
}

/**
 * Returns the summary of `area`: its documents if there are few, and otherwise counts on a grid.
 * `index` is `{countRange, fetchRange, limits}`; see services/firebase/geoIndex.js.
 */
export async function summarizeArea(index, area) {
  const {readBudget, maxCellCount} = index.limits;
  const coarseGrid = coverArea(area, COARSE_CELL_COUNT);
  const coarseCells = await countCells(index, area, coarseGrid, readBudget + 1);
  if (sumField(coarseCells, 'count') <= readBudget) {
    return loadCells(index, area, coarseCells);
  }

  const grid = coverArea(area, maxCellCount).filter(cell =>
    coarseCells.some(coarseCell => containsBox(coarseCell.box, cell.box)),
  );
  const cells = await countCells(index, area, grid);
  // The finer grid fits the area more tightly, so it may hold few documents after all.
  const isWithinBudget = grid.length + sumField(cells, 'count') <= readBudget;
  return loadCells(
    index,
    area,
    cells,
    cell => isWithinBudget || cell.count <= MAX_PINNED_CELL_COUNT,
  );
}
