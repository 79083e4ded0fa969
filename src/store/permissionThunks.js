import {selectPermissionStatus, setPermissionStatus} from './deviceSlice';
import {selectPreferences, updatePreferences} from './preferencesSlice';

export function checkPermission(name) {
  return async (dispatch, getState, {permissions}) => {
    const status = await permissions.checkPermission(name);
    // On Android only a request reports 'blocked'; a check reports it as 'denied'.
    const isStillBlocked =
      status === 'denied' &&
      selectPermissionStatus(getState(), name) === 'blocked';
    if (!isStillBlocked) {
      dispatch(setPermissionStatus({name, status}));
    }
  };
}

export function requestPermission(name) {
  return async (dispatch, getState, {permissions}) => {
    const status = await permissions.requestPermission(name);
    dispatch(setPermissionStatus({name, status}));
    return status;
  };
}

/** Asks after the first action that can cause a notification. From then on only Settings asks. */
export function requestNotificationsOnce() {
  return async (dispatch, getState) => {
    if (!selectPreferences(getState()).hasRequestedNotifications) {
      dispatch(updatePreferences({hasRequestedNotifications: true}));
      await dispatch(requestPermission('notifications'));
    }
  };
}
