import {selectPermissionStatus, setPermissionStatus} from './deviceSlice';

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
