const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d+)?|[.,]\d+)(?:E[+-]?\d+)?$/;
// 55.95°, 55.95 N, N 55.95 and 55°57'24.6"N
const DEGREES_PATTERN = new RegExp(
  `^([NSEW+-])? ?(${NUMBER}) ?(?:° ?(?:(${NUMBER}) ?['′’] ?(?:(${NUMBER}) ?(?:["”]|['′’]{2}) ?)?)?)?([NSEW])?$`,
);
const WKT_POINT_PATTERN =
  /^(?:SRID=\d+;)?(?:MULTI)?POINT ?Z?M? ?\({1,2} ?([^ (),]+) ([^ (),]+)(?: [^ (),]+){0,2} ?\){1,2}$/i;
const GEOJSON_POINT_PATTERN =
  /"coordinates" ?: ?(?:\[ ?){1,2}([^ ,[\]]+) ?, ?([^ ,[\]]+)(?: ?, ?[^ ,[\]]+)?(?: ?\]){1,2} ?(?:\}|, ?")/;
const GEOMETRY_PATTERN =
  /^(?:SRID=|\{|(?:MULTI)?(?:POINT|LINESTRING|POLYGON|GEOMETRY)[A-Z ]*\()/i;
const PAIR_SEPARATORS = [';', ', ', ',', ' '];
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Converts the digits and signs of Chinese and Arabic keyboards and of word processors. */
function convertToAscii(cell) {
  return cell
    .replaceAll('º', '°')
    .normalize('NFKC')
    .replace(/[٠-٩]/g, digit => ARABIC_DIGITS.indexOf(digit))
    .replaceAll('٫', '.')
    .replace(/[−–]/g, '-');
}

function parseDecimal(text = '0') {
  return Number(text.replace(',', '.'));
}

/** Returns the number of degrees in a cell, or null. Coordinates have no thousands separators. */
export function parseCoordinate(cell) {
  const text = convertToAscii(cell).trim().toUpperCase();
  if (DECIMAL_PATTERN.test(text)) {
    return parseDecimal(text);
  }
  const match = DEGREES_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, prefix, degrees, minutes, seconds, suffix] = match;
  const sign = [prefix, suffix].some(mark => ['-', 'S', 'W'].includes(mark))
    ? -1
    : 1;
  return (
    sign *
    (parseDecimal(degrees) +
      parseDecimal(minutes) / 60 +
      parseDecimal(seconds) / 3600)
  );
}

function parseCoordinates(latCell, lonCell) {
  const lat = parseCoordinate(latCell);
  const lon = parseCoordinate(lonCell);
  return lat === null || lon === null ? null : {lat, lon};
}

/** Tells whether a cell holds WKT or a GeoJSON geometry, of any shape. */
export function isGeometry(cell) {
  return GEOMETRY_PATTERN.test(cell);
}

/**
 * Returns the `{lat, lon}` in a single cell, or null. isLonFirst applies to a plain pair;
 * WKT and GeoJSON always put the longitude first.
 */
export function parsePosition(cell, isLonFirst = false) {
  if (isGeometry(cell)) {
    const match =
      WKT_POINT_PATTERN.exec(cell) ?? GEOJSON_POINT_PATTERN.exec(cell);
    return match && parseCoordinates(match[2], match[1]);
  }
  // "55,95" is one number with a decimal comma.
  if (parseCoordinate(cell) !== null) {
    return null;
  }
  const text = convertToAscii(cell).replace(/^[([]|[)\]]$/g, '');
  const pair = PAIR_SEPARATORS.map(separator => text.split(separator, 3)).find(
    parts => parts.length === 2,
  );
  if (!pair) {
    return null;
  }
  return isLonFirst
    ? parseCoordinates(pair[1], pair[0])
    : parseCoordinates(pair[0], pair[1]);
}

/** Equal latColumn and lonColumn mean that one column holds both coordinates. */
export function readPosition(cells, {latColumn, lonColumn, isLonFirst}) {
  return latColumn === lonColumn
    ? parsePosition(cells[latColumn], isLonFirst)
    : parseCoordinates(cells[latColumn], cells[lonColumn]);
}

export function isInDegrees({lat, lon}) {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

// Ids, postcodes and house numbers are integers; coordinates almost never are.
function hasFraction(value) {
  return Number.isFinite(value) && !Number.isInteger(value);
}

export function isLikelyCoordinate(cell) {
  return hasFraction(parseCoordinate(cell));
}

export function isLikelyPosition(cell) {
  const position = parsePosition(cell);
  return hasFraction(position?.lat) && hasFraction(position.lon);
}
