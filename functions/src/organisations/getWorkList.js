import {z} from 'zod';
import {defineCallable} from '../core/defineCallable.js';
import {requireVerifiedMember} from './requireVerifiedMember.js';
import {
  queryTerritoryReports,
  readReportPage,
  reportCursorSchema,
} from './territoryReports.js';

const PAGE_SIZE = 20;

/** Returns a page of the territory's uncleaned reports, hazardous and oldest first. */
function handleGetWorkList({caller, input}) {
  const query = queryTerritoryReports(caller.organisation.territoryBBox);
  return readReportPage(query.where('status', '==', 'uncleaned'), {
    ordering: [
      ['isHazardous', 'desc'],
      ['createdAt', 'asc'],
    ],
    cursor: input.cursor,
    pageSize: PAGE_SIZE,
  });
}

export const getWorkList = defineCallable({
  schema: z.strictObject({cursor: reportCursorSchema}),
  authorize: requireVerifiedMember,
  handler: handleGetWorkList,
});
