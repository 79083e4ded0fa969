// Each function returns one page of a file; the pages concatenate to the whole file.

// An allowlist, so that no user id is exported.
const FIELDS = [
  'id',
  'status',
  'categoryIds',
  'isHazardous',
  'lat',
  'lon',
  'createdAt',
  'capturedAt',
  'cleanedAt',
  'comment',
  'photoUrls',
];

// Excel reads a CSV file as UTF-8 only after a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Where the list separator is a semicolon, Excel ignores the quotes of a comma-separated field and
// starts a cell after each semicolon and line break. Papa Parse's escapeFormulae misses those.
const FORMULA_START_PATTERN = /(^|;|[\r\n]+)(?=[\s"]*[=+\-@])/g;

function toCsvCell(value) {
  const cell = Array.isArray(value) ? value.join(' ') : value;
  return typeof cell === 'string'
    ? cell.replace(FORMULA_START_PATTERN, "$1'")
    : cell;
}

export async function formatCsvPage(reports, {isFirstPage}) {
  const {default: Papa} = await import('papaparse');
  const rows = reports.map(report =>
    FIELDS.map(field => toCsvCell(report[field])),
  );
  const text = (isFirstPage ? [FIELDS, ...rows] : rows)
    .map(row => `${Papa.unparse([row])}\r\n`)
    .join('');
  return isFirstPage ? BYTE_ORDER_MARK + text : text;
}

function toFeature(report) {
  const {lat, lon, ...properties} = Object.fromEntries(
    FIELDS.map(field => [field, report[field]]),
  );
  return {
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [lon, lat]},
    properties,
  };
}

export function formatGeoJsonPage(reports, {isFirstPage, isLastPage}) {
  const features = reports.map((report, index) => {
    const separator = isFirstPage && index === 0 ? '\n' : ',\n';
    return separator + JSON.stringify(toFeature(report));
  });
  return [
    isFirstPage ? '{"type":"FeatureCollection","features":[' : '',
    ...features,
    isLastPage ? '\n]}\n' : '',
  ].join('');
}
