import {createHash} from 'node:crypto';
import {isInsideBoundingBox, MAX_BIN_NOTE_LENGTH} from '@tidypin/domain';
import {normalizeText} from '../parsing/columnNames.js';
import {isGeometry, isInDegrees, readPosition} from '../parsing/coordinates.js';
import {shortenText} from './shortenText.js';

// About 10 cm, so that a spreadsheet's rounding of long decimals does not change a row's key.
const KEY_DECIMAL_COUNT = 6;

function joinCells(cells, columnIndexes, separator) {
  return [...new Set(columnIndexes.map(index => cells[index]))]
    .filter(Boolean)
    .join(separator);
}

function findPositionFault(
  position,
  cells,
  {latColumn, lonColumn},
  territoryBBox,
) {
  if (!cells[latColumn] || !cells[lonColumn]) {
    return 'positionMissing';
  }
  if (!position) {
    return isGeometry(cells[latColumn]) ? 'notPoint' : 'positionUnreadable';
  }
  if (!isInDegrees(position)) {
    return 'notDegrees';
  }
  return isInsideBoundingBox(position, territoryBBox)
    ? null
    : 'outsideTerritory';
}

/**
 * Returns a function that derives a row's key from its content. The key does not depend on the
 * row order, the file format or the chosen categories. Identical rows get consecutive suffixes.
 */
function createRowKeyGenerator({latColumn, lonColumn}) {
  const occurrenceCounts = new Map();
  return (cells, {lat, lon}) => {
    const otherValues = cells
      .filter(
        (cell, index) => cell && index !== latColumn && index !== lonColumn,
      )
      .map(normalizeText)
      .sort();
    const content = [
      lat.toFixed(KEY_DECIMAL_COUNT),
      lon.toFixed(KEY_DECIMAL_COUNT),
      ...otherValues,
    ];
    const hash = createHash('sha256')
      .update(JSON.stringify(content))
      .digest('hex')
      .slice(0, 24);
    occurrenceCounts.set(hash, (occurrenceCounts.get(hash) ?? 0) + 1);
    return `${hash}-${occurrenceCounts.get(hash)}`;
  };
}

function createCategoryReader({
  categoryColumn,
  categoryIds,
  categoriesByValue,
}) {
  if (categoryColumn === null) {
    return () => categoryIds;
  }
  const idsByValue = new Map(
    categoriesByValue.map(entry => [
      normalizeText(entry.value),
      entry.categoryIds,
    ]),
  );
  return cells => idsByValue.get(normalizeText(cells[categoryColumn])) ?? [];
}

/** Converts each row to a bin or to a rejected row with its cause. */
export function convertRows(rows, mapping, territoryBBox) {
  const generateRowKey = createRowKeyGenerator(mapping);
  const readCategoryIds = createCategoryReader(mapping);
  const bins = [];
  const rejectedRows = [];
  let shortenedNoteCount = 0;

  for (const {rowNumber, cells} of rows) {
    const note = joinCells(cells, mapping.noteColumns, ', ');
    const rejectRow = (cause, columnIndexes) =>
      rejectedRows.push({
        rowNumber,
        cause,
        value: shortenText(joinCells(cells, columnIndexes, '; ')),
        note: shortenText(note),
      });
    const position = readPosition(cells, mapping);
    const positionFault = findPositionFault(
      position,
      cells,
      mapping,
      territoryBBox,
    );
    const categoryIds = readCategoryIds(cells);

    if (positionFault) {
      rejectRow(positionFault, [mapping.latColumn, mapping.lonColumn]);
    } else if (categoryIds.length === 0) {
      rejectRow('categoryMissing', [mapping.categoryColumn]);
    } else {
      shortenedNoteCount += Number(note.length > MAX_BIN_NOTE_LENGTH);
      bins.push({
        rowKey: generateRowKey(cells, position),
        ...position,
        categoryIds,
        note: shortenText(note, MAX_BIN_NOTE_LENGTH),
      });
    }
  }
  return {bins, rejectedRows, shortenedNoteCount};
}
