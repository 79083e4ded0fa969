import {createSlice} from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    // An effect that lists this value runs again each time the app returns to the foreground.
    foregroundCount: 0,
    lastPosition: null,
    permissionStatuses: {},
  },
  reducers: {
    setIsOnline(state, {payload: isOnline}) {
      state.isOnline = isOnline;
    },
    enterForeground(state) {
      state.foregroundCount += 1;
    },
    setLastPosition(state, {payload: position}) {
      state.lastPosition = position;
    },
    setPermissionStatus(state, {payload: {name, status}}) {
      state.permissionStatuses[name] = status;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectForegroundCount: state => state.foregroundCount,
    selectLastPosition: state => state.lastPosition,
    selectPermissionStatus: (state, name) =>
      state.permissionStatuses[name] ?? 'unknown',
  },
});

export const {
  setIsOnline,
  enterForeground,
  setLastPosition,
  setPermissionStatus,
} = deviceSlice.actions;
export const {
  selectIsOnline,
  selectForegroundCount,
  selectLastPosition,
  selectPermissionStatus,
} = deviceSlice.selectors;
