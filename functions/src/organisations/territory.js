import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from '../core/schemas.js';
import {getCoveringPrefixes} from './geohashPrefixes.js';

/** [minLon, minLat, maxLon, maxLat]; minLon > maxLon crosses the antimeridian. */
export const territorySchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema])
  .refine(
    ([minLon, minLat, maxLon, maxLat]) => minLat < maxLat && minLon !== maxLon,
    'expected minLat < maxLat and minLon != maxLon',
  );

/** Returns an organisation's territory fields. territoryPrefixes finds it from a position. */
export function getTerritoryFields(territoryBBox) {
  return {territoryBBox, territoryPrefixes: getCoveringPrefixes(territoryBBox)};
}
