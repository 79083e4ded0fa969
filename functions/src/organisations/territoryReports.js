// Firestore bounds an index scan by the equality filters and the first ordered field only. It tests
// the other range filters on each entry, and bills the entries. Every query here therefore leads
// with the geohash cells around the territory, and lat and lon then make the result exact.
import {DAY_MS} from '@tidypin/domain';
import {FieldPath, Filter} from 'firebase-admin/firestore';
import {z} from 'zod';
import {serializeDocument} from '../core/documents.js';
import {firestore} from '../core/firebase.js';
import {
  documentIdSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../core/schemas.js';
import {getCellKey, getCoveringPrefixes} from './geohashPrefixes.js';

export const reportCursorSchema = z
  .strictObject({
    id: documentIdSchema,
    isHazardous: z.boolean(),
    createdAt: timestampSchema,
    lat: latitudeSchema,
    lon: longitudeSchema,
  })
  .nullish();

function queryReportsInBox([minLon, minLat, maxLon, maxLat]) {
  const lonFilters = [
    Filter.where('lon', '>=', minLon),
    Filter.where('lon', '<=', maxLon),
  ];
  return firestore
    .collection('reports')
    .where('lat', '>=', minLat)
    .where('lat', '<=', maxLat)
    .where(
      minLon <= maxLon ? Filter.and(...lonFilters) : Filter.or(...lonFilters),
    );
}

export function queryTerritoryReports(territoryBBox) {
  const prefixes = getCoveringPrefixes(territoryBBox);
  return queryReportsInBox(territoryBBox).where(
    `geohashCells.${getCellKey(prefixes[0])}`,
    'in',
    prefixes,
  );
}

export function filterByDateRange(query, {startDate, endDate}) {
  return query
    .where('createdAt', '>=', new Date(startDate))
    .where('createdAt', '<', new Date(Date.parse(endDate) + DAY_MS));
}

/** The cursor holds values, so paging continues after its report is cleaned or removed. */
function createCursor({id, isHazardous, createdAt, lat, lon}) {
  return {id, isHazardous, createdAt, lat, lon};
}

/** Reads one page in `ordering`, a list of `[field, direction]`, and returns `{items, nextCursor}`. */
export async function readReportPage(query, {ordering, cursor, pageSize}) {
  const fullOrdering = [...ordering, ['lat', 'asc'], ['lon', 'asc']];
  const orderedQuery = fullOrdering
    .reduce((result, order) => result.orderBy(...order), query)
    .orderBy(FieldPath.documentId());
  const pageQuery = cursor
    ? orderedQuery.startAfter(
        ...fullOrdering.map(([field]) => cursor[field]),
        cursor.id,
      )
    : orderedQuery;

  const {docs} = await pageQuery.limit(pageSize).get();
  const items = docs.map(serializeDocument);
  return {
    items,
    nextCursor: items.length === pageSize ? createCursor(items.at(-1)) : null,
  };
}
