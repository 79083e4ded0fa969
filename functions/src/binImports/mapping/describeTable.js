import {
  MAX_IMPORT_CATEGORY_VALUE_COUNT,
  MAX_IMPORT_NOTE_COLUMN_COUNT,
} from '@tidypin/domain';
import {hasRole, normalizeText} from '../parsing/columnNames.js';
import {isGeometry} from '../parsing/coordinates.js';
import {findBest} from '../parsing/findBest.js';
import {shortenText} from './shortenText.js';
import {suggestCategoryIds} from './suggestCategoryIds.js';
import {suggestPositionColumns} from './suggestPositionColumns.js';

/** Returns a column's distinct values, most frequent first, or null if there are too many. */
function listValues(cells, categories) {
  const entries = new Map();
  for (const cell of cells) {
    const key = normalizeText(cell);
    if (!entries.has(key)) {
      if (entries.size === MAX_IMPORT_CATEGORY_VALUE_COUNT) {
        return null;
      }
      entries.set(key, {value: cell, rowCount: 0});
    }
    entries.get(key).rowCount += 1;
  }
  return [...entries.values()]
    .sort((first, second) => second.rowCount - first.rowCount)
    .map(entry => ({
      ...entry,
      categoryIds: suggestCategoryIds(entry.value, categories),
    }));
}

function describeColumns({columnNames, rows}, categories) {
  return columnNames.flatMap((name, index) => {
    const cells = rows.map(row => row.cells[index]);
    const example = cells.find(Boolean);
    return example
      ? {
          index,
          name: shortenText(name),
          example: shortenText(example),
          isGeometry: isGeometry(example),
          values: listValues(cells, categories),
        }
      : [];
  });
}

function countRecognisedRows({values}) {
  return values
    .filter(({categoryIds}) => categoryIds.length > 0)
    .reduce((total, {rowCount}) => total + rowCount, 0);
}

function suggestCategoryColumn(columns, rowCount) {
  const candidates = columns.filter(
    column =>
      column.values &&
      (hasRole(column.name, 'category') ||
        countRecognisedRows(column) >= rowCount / 2),
  );
  return findBest(candidates, column => [
    countRecognisedRows(column),
    hasRole(column.name, 'category'),
  ]);
}

/** Returns the table's non-empty columns and the mapping that the user is asked to confirm. */
export function describeTable(table, {territoryBBox, categories}) {
  const positionMapping = suggestPositionColumns(table, territoryBBox);
  const columns = describeColumns(table, categories);
  const otherColumns = columns.filter(
    ({index}) =>
      index !== positionMapping.latColumn &&
      index !== positionMapping.lonColumn,
  );
  const categoryColumn = suggestCategoryColumn(otherColumns, table.rows.length);
  return {
    rowCount: table.rows.length,
    columns,
    suggestedMapping: {
      ...positionMapping,
      noteColumns: otherColumns
        .filter(({name}) => hasRole(name, 'note'))
        .slice(0, MAX_IMPORT_NOTE_COLUMN_COUNT)
        .map(({index}) => index),
      categoryIds: [],
      categoryColumn: categoryColumn?.index ?? null,
      categoriesByValue: (categoryColumn?.values ?? []).map(
        ({value, categoryIds}) => ({value, categoryIds}),
      ),
    },
  };
}
