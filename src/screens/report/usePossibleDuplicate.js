import {useSelector} from 'react-redux';
import {useGetNearestInfiniteQuery} from '../../store/mapApi';
import {selectLastNearbyResult} from '../../store/nearbyCache';
import {selectLocalReportChanges} from '../../store/queue';
import {applyLocalChanges} from '../../utils/geoSearch/applyLocalChanges';
import {
  DUPLICATE_RADIUS_METERS,
  findPossibleDuplicate,
} from './findPossibleDuplicate';

/**
 * Returns the report, with distanceMeters, that the draft would repeat, or null. Until the server
 * answers, it checks the last result of Around Me. The user's queued reports count too.
 */
export function usePossibleDuplicate({clientId, pin, categoryIds}) {
  const localChanges = useSelector(selectLocalReportChanges);
  const lastResult = useSelector(state =>
    selectLastNearbyResult(state, 'reports'),
  );
  const search = {
    layer: 'reports',
    center: {lat: pin?.lat, lon: pin?.lon},
    radiusMeters: DUPLICATE_RADIUS_METERS,
    categoryIds,
  };
  const {currentData} = useGetNearestInfiniteQuery(search, {skip: !pin});

  if (!pin) {
    return null;
  }
  const page = currentData?.pages[0];
  const reports = applyLocalChanges(
    page?.items ?? lastResult?.summary.documents ?? [],
    localChanges,
    {search, requestedAt: page?.requestedAt ?? lastResult?.syncedAt ?? 0},
  );
  return findPossibleDuplicate(
    reports.filter(report => report.id !== clientId),
    {position: pin, categoryIds, now: Date.now()},
  );
}
