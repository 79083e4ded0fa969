import {matchesSearch} from './matchesSearch';

/**
 * Adds the user's own new reports to `reports`, which the server was asked for at requestedAt, and
 * drops those that the user cleaned or deleted. `changes` is selectLocalReportChanges' result.
 */
export function applyLocalChanges(reports, changes, {search, requestedAt}) {
  const newReports = changes.reports.filter(
    report =>
      (report.acceptedAt === null || report.acceptedAt > requestedAt) &&
      matchesSearch(report, search) &&
      !reports.some(({id}) => id === report.id),
  );
  return [...reports, ...newReports].filter(
    ({id}) => !changes.closedReportIds.includes(id),
  );
}
