// A summary `{documents, cells}` partitions the matches of a search: each is either one of the
// loaded documents or is counted by exactly one of the cells.
import {isInsideArea} from './areas';
import {getCellRange} from './geohashCells';

const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

export const EMPTY_SUMMARY = {documents: [], cells: []};

export function sumField(items, fieldName) {
  return items.reduce((sum, item) => sum + item[fieldName], 0);
}

export function mergeSummaries(summaries) {
  return {
    documents: summaries.flatMap(summary => summary.documents),
    cells: summaries.flatMap(summary => summary.cells),
  };
}

/** The result is exact if the summary has no cells. */
export function estimateMatchCount({documents, cells}) {
  return documents.length + sumField(cells, 'estimatedCount');
}

/** Returns the middle of the cell's part inside `area`, and that part's fraction of the cell. */
function measureOverlap({box: [minLon, minLat, maxLon, maxLat]}, area) {
  const samples = SAMPLE_FRACTIONS.flatMap(latFraction =>
    SAMPLE_FRACTIONS.map(lonFraction => ({
      lat: minLat + latFraction * (maxLat - minLat),
      lon: minLon + lonFraction * (maxLon - minLon),
    })),
  );
  const innerSamples = samples.filter(sample => isInsideArea(sample, area));
  const positions = innerSamples.length > 0 ? innerSamples : samples;
  return {
    lat: sumField(positions, 'lat') / positions.length,
    lon: sumField(positions, 'lon') / positions.length,
    fraction: innerSamples.length / samples.length,
  };
}

function addCount(cell, count, area) {
  const {lat, lon, fraction} = measureOverlap(cell, area);
  const estimatedCount = Math.ceil(count * fraction);
  return {...cell, count, lat, lon, estimatedCount};
}

/** Returns the non-empty cells with their `count`, a marker position and their estimatedCount inside `area`. */
export async function countCells(index, area, cells, maxCount) {
  const countedCells = await Promise.all(
    cells.map(async cell =>
      addCount(
        cell,
        await index.countRange(getCellRange(cell), maxCount),
        area,
      ),
    ),
  );
  return countedCells.filter(cell => cell.count > 0);
}

/** Loads one page of a cell as a summary. If more may follow, the cell remains, with a `cursor`. */
export async function loadCell(index, area, cell, pageSize) {
  const {items, nextCursor} = await index.fetchRange(getCellRange(cell), {
    cursor: cell.cursor,
    pageSize,
  });
  const remainingCount = Math.max(0, cell.count - items.length);
  return {
    documents: items.filter(item => isInsideArea(item, area)),
    cells: nextCursor
      ? [addCount({...cell, cursor: nextCursor}, remainingCount, area)]
      : [],
  };
}
