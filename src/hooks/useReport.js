import {useGetReportQuery} from '../store/reportsApi';
import {useDocumentQueryState} from './useDocumentQueryState';

/** Returns the `query` of one report, which works offline if any screen has loaded the report. */
export function useReport(reportId) {
  return useDocumentQueryState(
    useGetReportQuery(reportId),
    'reports',
    reportId,
  );
}
