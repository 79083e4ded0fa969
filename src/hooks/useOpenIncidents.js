import {useSelector} from 'react-redux';
import {useGetOpenIncidentsQuery} from '../store/mapApi';
import {selectLastNearbyResult} from '../store/nearbyCache';
import {useQueryState} from './useQueryState';

/** Returns the open incidents of a report: the last known ones while loading or offline. */
export function useOpenIncidents(reportId) {
  const query = useQueryState(useGetOpenIncidentsQuery(reportId), {
    cacheKey: `openIncidents/${reportId}`,
  });
  const nearbyIncidents = useSelector(
    state => selectLastNearbyResult(state, 'incidents')?.summary.documents,
  );

  return (query.data ?? nearbyIncidents ?? []).filter(
    incident => incident.reportId === reportId,
  );
}
