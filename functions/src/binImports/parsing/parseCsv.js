import {MAX_IMPORT_ROW_COUNT} from '@tidypin/domain';
import Papa from 'papaparse';
import {createRefusal} from '../../core/refusal.js';
import {hasRole} from './columnNames.js';
import {isLikelyCoordinate, isLikelyPosition} from './coordinates.js';
import {findBest} from './findBest.js';
import {checkTableSize, cleanCell} from './table.js';

const DELIMITERS = [';', '\t', '|', ','];
const SAMPLE_ROW_COUNT = 50;
const SAMPLE_LENGTH = 100_000;

// Papa Parse keeps the quotes of a cell that has a space before its opening quote.
function cleanCsvCell(text) {
  return cleanCell(/^\s+"([^"]*)"\s*$/.exec(text)?.[1] ?? text);
}

/** Returns up to maxRowCount non-empty rows, numbered as a spreadsheet numbers them. */
function parseRows(text, delimiter, maxRowCount) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({data, errors}, parser) {
      rowNumber += 1;
      const cells = data.map(cleanCsvCell);
      const cellCount = cells.findLastIndex(Boolean) + 1;
      if (cellCount > 0) {
        rows.push({
          rowNumber,
          cells: cells.slice(0, cellCount),
          hasQuoteError: errors.length > 0,
        });
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

function hasPosition({cells}) {
  return (
    cells.filter(isLikelyCoordinate).length >= 2 || cells.some(isLikelyPosition)
  );
}

// Papa Parse's own guess takes decimal commas for the delimiter when the file has a title row.
function findDelimiter(text) {
  return findBest(DELIMITERS, delimiter => {
    const rows = parseRows(
      text.slice(0, SAMPLE_LENGTH),
      delimiter,
      SAMPLE_ROW_COUNT,
    );
    return [
      rows.filter(hasPosition).length,
      rows.filter(({cells}) => cells.length > 1).length,
    ];
  });
}

/** Returns the header among the rows above the first position, or undefined if there are none. */
function findHeader(rows) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const dataIndex = sampleRows.findIndex(hasPosition);
  return findBest(
    dataIndex === -1 ? sampleRows : sampleRows.slice(0, dataIndex),
    ({cells}) => {
      const names = cells.filter(Boolean);
      const hasColumn = role => names.some(name => hasRole(name, role));
      return [
        names.length > 1,
        hasColumn('lat') && hasColumn('lon'),
        names.length,
        hasColumn('position'),
      ];
    },
  );
}

export function parseCsv(fileText) {
  const text = fileText.replace(/\r\n?/g, '\n');
  const allRows = parseRows(
    text,
    findDelimiter(text),
    SAMPLE_ROW_COUNT + MAX_IMPORT_ROW_COUNT + 1,
  );

  // An unbalanced quote merges the rows after it into one cell, so they would be lost unnoticed.
  const malformedRow = allRows.find(row => row.hasQuoteError);
  if (malformedRow) {
    const {rowNumber} = malformedRow;
    throw createRefusal(
      'import-quote-unbalanced',
      `Row ${rowNumber} has an unbalanced quote`,
      {rowNumber},
    );
  }

  const header = findHeader(allRows);
  const dataRows = allRows.filter(
    row => row.rowNumber > (header?.rowNumber ?? 0),
  );
  const columnCount = Math.max(
    header?.cells.length ?? 0,
    ...dataRows.map(row => row.cells.length),
  );
  checkTableSize({rowCount: dataRows.length, columnCount});

  const padCells = cells =>
    Array.from({length: columnCount}, (_, index) => cells[index] ?? '');
  return {
    columnNames: padCells(header?.cells ?? []),
    rows: dataRows.map(({rowNumber, cells}) => ({
      rowNumber,
      cells: padCells(cells),
    })),
  };
}
