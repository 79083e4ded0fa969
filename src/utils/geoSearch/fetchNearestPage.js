import {getDistanceToCell, sortByDistance} from './areas';
import {coverArea, MAX_BIT_COUNT} from './geohashCells';
import {countCells, loadCell, mergeSummaries} from './summaries';
import {summarizeArea} from './summarizeArea';

// A cell with fewer documents than this is loaded, and a larger one is split into quadrants.
const CELL_PAGE_SIZE = 25;
const QUADRANT_COUNT = 4;
const MAX_PARALLEL_CELL_COUNT = 3;
const PAGE_READ_BUDGET = 150;

// The finest cell is 1.3 m across. It cannot be split, so its documents count as equally near.
export const DISTANCE_TOLERANCE_METERS = 2;

function isSplittable(cell) {
  return (
    cell.count >= CELL_PAGE_SIZE &&
    cell.bitCount < MAX_BIT_COUNT &&
    !cell.cursor
  );
}

function estimateReadCount(cell) {
  return isSplittable(cell)
    ? QUADRANT_COUNT
    : Math.min(cell.count + 1, CELL_PAGE_SIZE);
}

async function expandCell(index, area, cell) {
  if (!isSplittable(cell)) {
    return loadCell(index, area, cell, CELL_PAGE_SIZE);
  }
  const quadrants = coverArea(area, QUADRANT_COUNT, cell);
  return {documents: [], cells: await countCells(index, area, quadrants)};
}

function sortSummary({documents, cells}, center) {
  const getMinDistance = cell =>
    getDistanceToCell(center, cell) +
    (cell.bitCount === MAX_BIT_COUNT ? DISTANCE_TOLERANCE_METERS : 0);
  return {
    documents: sortByDistance(documents, center),
    cells: cells
      .map(cell => ({...cell, distanceMeters: getMinDistance(cell)}))
      .sort((first, second) => first.distanceMeters - second.distanceMeters),
  };
}

/** Returns the nearest of the cells that could hold one of the first pageSize documents. */
function selectBlockingCells({documents, cells}, pageSize) {
  const pageEndMeters = documents[pageSize - 1]?.distanceMeters ?? Infinity;
  return cells
    .slice(0, MAX_PARALLEL_CELL_COUNT)
    .filter(cell => cell.distanceMeters < pageEndMeters);
}

/** A document joins the page once no remaining cell can hold a nearer one. */
function createPage({documents, cells}) {
  if (cells.length === 0) {
    return {items: documents, nextCursor: null};
  }
  const items = documents.filter(
    document => document.distanceMeters <= cells[0].distanceMeters,
  );
  return {items, nextCursor: {documents: documents.slice(items.length), cells}};
}

/**
 * Returns `{items, nextCursor}`, the next matches in order of distance from area.center, by a
 * best-first search. A cursor is the summary of the matches that remain. A page that exhausts its
 * read budget is shorter than index.limits.pageSize, and may be empty.
 */
export async function fetchNearestPage(index, area, cursor) {
  const {pageSize} = index.limits;
  let summary = sortSummary(
    cursor ?? (await summarizeArea(index, area)),
    area.center,
  );
  let blockingCells = selectBlockingCells(summary, pageSize);
  let readCount = 0;

  while (blockingCells.length > 0 && readCount < PAGE_READ_BUDGET) {
    const expansions = await Promise.all(
      blockingCells.map(cell => expandCell(index, area, cell)),
    );
    for (const cell of blockingCells) {
      readCount += estimateReadCount(cell);
    }
    const otherCells = summary.cells.slice(blockingCells.length);
    summary = sortSummary(
      mergeSummaries([{...summary, cells: otherCells}, ...expansions]),
      area.center,
    );
    blockingCells = selectBlockingCells(summary, pageSize);
  }
  return createPage(summary);
}
