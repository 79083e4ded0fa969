import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsOnline} from '../../../store/deviceSlice';
import {selectLastNearbyResult} from '../../../store/nearbyCache';
import {useStablePosition} from './useStablePosition';

const MIN_MOVEMENT_METERS = 100;

/**
 * Returns the centre of the search: the one that the user chose on the map, or else the position of
 * `location` (a usePosition), or else the centre of the last search. It is null if there is none.
 */
export function useSearchCenter({position, status}) {
  const [chosenCenter, setChosenCenter] = useState(null);
  const isOnline = useSelector(selectIsOnline);
  const lastCenter = useSelector(
    state => selectLastNearbyResult(state, 'reports')?.search.center,
  );

  // Without the permission the map opens on the profile country, which is of no use offline.
  const fallbackCenter = status === 'denied' && isOnline ? null : lastCenter;
  // Movement within a fix's own accuracy is jitter, and must not repeat the search.
  const locatedCenter = useStablePosition(
    position ?? fallbackCenter,
    Math.max(MIN_MOVEMENT_METERS, position?.accuracyMeters ?? 0),
  );

  return {
    center: chosenCenter ?? locatedCenter,
    // The position that the list is sorted from.
    origin: chosenCenter ?? position ?? locatedCenter,
    isAwaitingFix: !chosenCenter && !position && status === 'locating',
    setChosenCenter,
  };
}
