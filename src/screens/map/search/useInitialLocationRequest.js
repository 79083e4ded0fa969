import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {requestPermission} from '../../../store/permissionThunks';
import {
  selectPreferences,
  updatePreferences,
} from '../../../store/preferencesSlice';

/** Asks for the location `permission` once on this phone. After that, only the user's tap asks. */
export function useInitialLocationRequest(permission) {
  const dispatch = useDispatch();
  const {hasRequestedLocation} = useSelector(selectPreferences);
  const shouldRequest = permission.status === 'denied' && !hasRequestedLocation;

  useEffect(() => {
    if (shouldRequest) {
      dispatch(updatePreferences({hasRequestedLocation: true}));
      dispatch(requestPermission('location'));
    }
  }, [dispatch, shouldRequest]);
}
