import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {dateRangeSchema} from './dateRangeSchema.js';
import {formatCsvPage, formatGeoJsonPage} from './exportFormats.js';
import {requireVerifiedMember} from './requireVerifiedMember.js';
import {
  filterByDateRange,
  queryTerritoryReports,
  readReportPage,
  reportCursorSchema,
} from './territoryReports.js';

export const EXPORT_PAGE_SIZE = 1000;

const PAGE_FORMATTERS = {csv: formatCsvPage, geojson: formatGeoJsonPage};

const schema = dateRangeSchema.safeExtend({
  format: z.enum(Object.keys(PAGE_FORMATTERS)),
  cursor: reportCursorSchema,
});

/** Returns the next part of the file. The caller appends `text` until nextCursor is null. */
async function handleExportTerritoryReports({caller, input}) {
  const query = queryTerritoryReports(caller.organisation.territoryBBox);
  const {items, nextCursor} = await readReportPage(
    filterByDateRange(query, input),
    {
      ordering: [['createdAt', 'asc']],
      cursor: input.cursor,
      pageSize: EXPORT_PAGE_SIZE,
    },
  );
  const text = await PAGE_FORMATTERS[input.format](items, {
    isFirstPage: !input.cursor,
    isLastPage: !nextCursor,
  });
  return {text, rowCount: items.length, nextCursor};
}

export const exportTerritoryReports = defineCallable({
  schema,
  authorize: requireVerifiedMember,
  handler: handleExportTerritoryReports,
});
