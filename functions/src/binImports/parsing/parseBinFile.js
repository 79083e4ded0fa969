import chardet from 'chardet';
import iconv from 'iconv-lite';
import {createRefusal} from '../../core/refusal.js';
import {parseCsv} from './parseCsv.js';
import {parseGeoJson} from './parseGeoJson.js';

// The signature of a workbook, archive or shapefile holds a NUL; KML and GPX start with a tag.
const UNSUPPORTED_FORMAT_PATTERN = /^(?:.{0,15}\0|\s*<|%PDF)/s;
// The second alternative finds GeoJSON below a comment. In a CSV cell its quotes would be doubled.
const JSON_PATTERN = /^\s*(?:\[\s*)?\{|[^"]"features" ?:/;

function decodeText(bytes) {
  try {
    return iconv.decode(bytes, chardet.detect(bytes));
  } catch (error) {
    throw createRefusal('import-format-unsupported', error.message);
  }
}

/** Returns the table `{columnNames, rows: [{rowNumber, cells}]}`; every cell is a trimmed string. */
export function parseBinFile(bytes) {
  const text = decodeText(bytes);
  if (UNSUPPORTED_FORMAT_PATTERN.test(text)) {
    throw createRefusal(
      'import-format-unsupported',
      'The file is neither CSV nor GeoJSON',
    );
  }
  return JSON_PATTERN.test(text) ? parseGeoJson(text) : parseCsv(text);
}
