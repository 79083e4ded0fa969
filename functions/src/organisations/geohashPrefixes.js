import {getGeohash} from '@tidypin/domain';

// A cell of 5 characters is about 5 km wide.
const MAX_PREFIX_LENGTH = 5;
// A query allows 100 filters and orderings. Across the antimeridian, each cell takes up to 16.
const MAX_COVER_CELL_COUNT = 6;
const BITS_PER_CHARACTER = 5;

/** Returns every prefix that getCoveringPrefixes can return for a box that holds `position`. */
export function getGeohashPrefixes(position) {
  const geohash = getGeohash(position);
  return Array.from({length: MAX_PREFIX_LENGTH + 1}, (_, length) =>
    geohash.slice(0, length),
  );
}

/** Returns the key of `prefix` in a report's geohashCells. */
export function getCellKey(prefix) {
  return `length${prefix.length}`;
}

/** Returns a report's geohashCells. It is a map because a query's one array filter is for categoryIds. */
export function getGeohashCells(position) {
  return Object.fromEntries(
    getGeohashPrefixes(position).map(prefix => [getCellKey(prefix), prefix]),
  );
}

/** Returns the centres of the cells that [min, max] touches on an axis from -limit to limit. */
function getCellCenters([min, max], limit, bitCount) {
  const cellDegrees = (2 * limit) / 2 ** bitCount;
  const firstIndex = Math.ceil(min / cellDegrees) - 1;
  const lastIndex = Math.floor(max / cellDegrees);
  return Array.from(
    {length: lastIndex - firstIndex + 1},
    (_, offset) => (firstIndex + offset + 0.5) * cellDegrees,
  ).filter(center => Math.abs(center) < limit);
}

/** Returns at most 6 geohash prefixes of equal length whose cells cover the box. The prefix '' covers the world. */
export function getCoveringPrefixes([minLon, minLat, maxLon, maxLat]) {
  const lonRanges =
    minLon <= maxLon
      ? [[minLon, maxLon]]
      : [
          [minLon, 180],
          [-180, maxLon],
        ];
  for (let length = MAX_PREFIX_LENGTH; length > 0; length -= 1) {
    const bitsPerAxis = (length * BITS_PER_CHARACTER) / 2;
    const lats = getCellCenters([minLat, maxLat], 90, Math.floor(bitsPerAxis));
    const lons = lonRanges.flatMap(range =>
      getCellCenters(range, 180, Math.ceil(bitsPerAxis)),
    );
    if (lats.length * lons.length <= MAX_COVER_CELL_COUNT) {
      return lats.flatMap(lat =>
        lons.map(lon => getGeohash({lat, lon}).slice(0, length)),
      );
    }
  }
  return [''];
}
