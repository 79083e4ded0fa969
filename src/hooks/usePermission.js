import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectForegroundCount,
  selectPermissionStatus,
} from '../store/deviceSlice';
import {checkPermission, requestPermission} from '../store/permissionThunks';

/** `name` is 'camera', 'location' or 'notifications'. The status is 'unknown' until it is checked. */
export function usePermission(name) {
  const dispatch = useDispatch();
  const status = useSelector(state => selectPermissionStatus(state, name));
  const foregroundCount = useSelector(selectForegroundCount);

  // The user may return from the system settings with another answer.
  useEffect(() => {
    dispatch(checkPermission(name));
  }, [dispatch, name, foregroundCount]);

  return {
    status,
    isGranted: status === 'granted',
    isMissing: status !== 'granted' && status !== 'unknown',
    request: () => dispatch(requestPermission(name)),
  };
}
