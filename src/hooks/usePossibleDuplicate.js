import {useSelector} from 'react-redux';
import {useGetNearestInfiniteQuery} from '../store/mapApi';
import {selectLastNearbyResult} from '../store/nearbyCache';
import {
  DUPLICATE_RADIUS_METERS,
  findPossibleDuplicate,
} from '../utils/findPossibleDuplicate';

/**
 * Returns the report, with distanceMeters, that a new one at `position` would repeat, or null.
 * Until the server answers, it checks the last result of Around Me.
 */
export function usePossibleDuplicate({position, categoryIds}) {
  const isEnabled = Boolean(position) && categoryIds.length > 0;
  const lastResult = useSelector(state =>
    selectLastNearbyResult(state, 'reports'),
  );
  const {currentData} = useGetNearestInfiniteQuery(
    {
      layer: 'reports',
      center: {lat: position?.lat, lon: position?.lon},
      radiusMeters: DUPLICATE_RADIUS_METERS,
      categoryIds,
    },
    {skip: !isEnabled},
  );
  const reports =
    currentData?.pages[0].items ?? lastResult?.summary.documents ?? [];

  return isEnabled
    ? findPossibleDuplicate(reports, {position, categoryIds, now: Date.now()})
    : null;
}
