import {useGetOpenIncidentsQuery} from '../store/mapApi';
import {useQueryState} from './useQueryState';

/** Returns the open incidents of a report: the last known ones while loading or offline. */
export function useOpenIncidents(reportId) {
  const query = useQueryState(useGetOpenIncidentsQuery(reportId), {
    cacheKey: `openIncidents/${reportId}`,
  });
  return query.data ?? [];
}
