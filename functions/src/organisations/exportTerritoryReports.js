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

const MAX_PAGE_SIZE = 1000;

const PAGE_FORMATTERS = {csv: formatCsvPage, geojson: formatGeoJsonPage};

const schema = dateRangeSchema.safeExtend({
  format: z.enum(Object.keys(PAGE_FORMATTERS)),
  cursor: reportCursorSchema,
  pageSize: z.int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

/** Returns the next part of the file. The caller appends `text` until nextCursor is null. */
async function handleExportTerritoryReports({caller, input}) {
  const query = queryTerritoryReports(caller.organisation.territoryBBox);
  const {items, nextCursor} = await readReportPage(
    filterByDateRange(query, input),
    {
      ordering: [['createdAt', 'asc']],
      cursor: input.cursor,
      pageSize: input.pageSize,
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
