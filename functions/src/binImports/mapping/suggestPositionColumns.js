import {isInsideBoundingBox} from '@tidypin/domain';
import {createRefusal} from '../../core/refusal.js';
import {hasRole, isNamedLonFirst} from '../parsing/columnNames.js';
import {
  isInDegrees,
  isLikelyCoordinate,
  isLikelyPosition,
  readPosition,
} from '../parsing/coordinates.js';
import {findBest} from '../parsing/findBest.js';

const SAMPLE_ROW_COUNT = 100;
// Candidates are pairs of columns, so their number grows with the square of this limit.
const MAX_AXIS_COLUMN_COUNT = 20;

// Exports often write 0, 0 for an unknown position.
function isKnownPosition(position) {
  return position !== null && (position.lat !== 0 || position.lon !== 0);
}

function listCandidates(columnNames, sampleRows) {
  const columns = columnNames.map((name, index) => ({
    name,
    index,
    cells: sampleRows.map(row => row.cells[index]),
  }));
  const decimalColumns = columns.filter(({cells}) =>
    cells.some(isLikelyCoordinate),
  );
  const listAxisColumns = role =>
    [
      ...new Set([
        ...columns.filter(({name}) => hasRole(name, role)),
        ...decimalColumns,
      ]),
    ].slice(0, MAX_AXIS_COLUMN_COUNT);

  const lonColumns = listAxisColumns('lon');
  const columnPairs = listAxisColumns('lat').flatMap(lat =>
    lonColumns
      .filter(lon => lon !== lat)
      .map(lon => ({
        mapping: {
          latColumn: lat.index,
          lonColumn: lon.index,
          isLonFirst: false,
        },
        matchesName: hasRole(lat.name, 'lat') && hasRole(lon.name, 'lon'),
      })),
  );
  const singleColumns = columns
    .filter(
      ({name, cells}) =>
        hasRole(name, 'position') || cells.some(isLikelyPosition),
    )
    .flatMap(({name, index}) =>
      [false, true].map(isLonFirst => ({
        mapping: {latColumn: index, lonColumn: index, isLonFirst},
        matchesName: isLonFirst === isNamedLonFirst(name),
      })),
    );
  return [...columnPairs, ...singleColumns];
}

/**
 * Returns `{latColumn, lonColumn, isLonFirst}`. Columns whose values fall inside the territory
 * outrank columns with the right names, so unknown names and swapped x and y also work.
 */
export function suggestPositionColumns({columnNames, rows}, territoryBBox) {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sampleRows = rows.filter((_, index) => index % stride === 0);
  const candidates = listCandidates(columnNames, sampleRows)
    .map(candidate => ({
      ...candidate,
      positions: sampleRows
        .map(row => readPosition(row.cells, candidate.mapping))
        .filter(isKnownPosition),
    }))
    .filter(({positions}) => positions.length > 0);

  const best = findBest(candidates, ({positions, matchesName}) => {
    const degreePositions = positions.filter(isInDegrees);
    const insideCount = degreePositions.filter(position =>
      isInsideBoundingBox(position, territoryBBox),
    ).length;
    return [insideCount > 0, matchesName, insideCount, degreePositions.length];
  });
  if (!best) {
    throw createRefusal(
      'import-position-missing',
      'No column holds point coordinates',
    );
  }
  if (!best.positions.some(isInDegrees)) {
    const [{lat, lon}] = best.positions;
    throw createRefusal(
      'import-position-projected',
      `Coordinates such as (${lon}, ${lat}) are projected; expected WGS 84 degrees`,
      {example: `${lon}, ${lat}`},
    );
  }
  return best.mapping;
}
