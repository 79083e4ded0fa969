import {getGeohash} from '@tidypin/domain';

// A cell of 5 characters is about 5 km wide.
const MAX_PREFIX_LENGTH = 5;
const MAX_COVER_CELL_COUNT = 6;
const BITS_PER_CHARACTER = 5;
const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';

/** Returns every prefix that getCoveringPrefixes can return for a box that holds `position`. */
export function getGeohashPrefixes(position) {
  const geohash = getGeohash(position);
  return Array.from({length: MAX_PREFIX_LENGTH + 1}, (_, length) =>
    geohash.slice(0, length),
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

/** Returns at most 6 geohash prefixes whose cells cover the box. The prefix '' covers the world. */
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

function areConsecutive(firstPrefix, secondPrefix) {
  return (
    firstPrefix.slice(0, -1) === secondPrefix.slice(0, -1) &&
    GEOHASH_ALPHABET.includes(firstPrefix.at(-1) + secondPrefix.at(-1))
  );
}

/** Returns the covering cells as geohash ranges `[start, end)`; consecutive cells share a range. */
export function getCoveringRanges(box) {
  const runs = [];
  for (const prefix of getCoveringPrefixes(box).sort()) {
    const run = runs.at(-1);
    if (run && areConsecutive(run.at(-1), prefix)) {
      run.push(prefix);
    } else {
      runs.push([prefix]);
    }
  }
  // A tilde sorts after every geohash character.
  return runs.map(run => [run[0], `${run.at(-1)}~`]);
}
