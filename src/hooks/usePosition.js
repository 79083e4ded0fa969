import {useIsFocused} from '@react-navigation/native';
import {MAX_CLEANUP_DISTANCE_METERS} from '@tidypin/domain';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectForegroundCount,
  selectLastPosition,
  setLastPosition,
} from '../store/deviceSlice';
import {classifyError} from '../utils/errors';
import {usePermission} from './usePermission';
import {useServices} from './useServices';

const STATUSES_BY_REASON = {
  'location-denied': 'denied',
  'location-disabled': 'disabled',
};

/**
 * Watches GPS while the screen is focused; it does not ask for the permission. `status` is
 * 'locating', 'ready', 'denied', 'disabled' or 'unavailable'. `position` is the last known fix;
 * preciseFix is that fix while it is current and not approximate, and null otherwise.
 */
export function usePosition() {
  const {geolocation} = useServices();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const permission = usePermission('location');
  const lastPosition = useSelector(selectLastPosition);
  const foregroundCount = useSelector(selectForegroundCount);
  const [watchStatus, setWatchStatus] = useState('locating');
  const [attemptId, setAttemptId] = useState(0);
  const isWatching = isFocused && permission.isGranted;

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    const stopWatching = geolocation.watchPosition(
      position => {
        dispatch(setLastPosition(position));
        setWatchStatus('ready');
      },
      error => {
        const status = STATUSES_BY_REASON[classifyError(error).reason];
        // iOS reports transient failures, after which a stationary user gets no further fix.
        setWatchStatus(
          previous =>
            status ?? (previous === 'ready' ? previous : 'unavailable'),
        );
      },
    );
    return () => {
      stopWatching();
      setWatchStatus('locating');
    };
  }, [geolocation, dispatch, isWatching, foregroundCount, attemptId]);

  const position = permission.isMissing ? null : lastPosition;
  const isApproximate = position?.accuracyMeters > MAX_CLEANUP_DISTANCE_METERS;
  return {
    status: permission.isMissing ? 'denied' : watchStatus,
    position,
    isApproximate,
    preciseFix: watchStatus === 'ready' && !isApproximate ? position : null,
    permission,
    retry: () => setAttemptId(attemptId + 1),
  };
}
