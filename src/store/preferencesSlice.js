import {createSlice} from '@reduxjs/toolkit';

/** Preferences persisted on this phone, also after sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    // null follows the phone's language.
    language: null,
    hiddenNameUserIds: [],
    radiusMeters: 5000,
    filterCategoryIds: [],
    isBinLayerVisible: true,
    hasRequestedLocation: false,
    hasRequestedNotifications: false,
  },
  reducers: {
    updatePreferences(state, {payload: preferences}) {
      Object.assign(state, preferences);
    },
    setNameHidden(state, {payload: {userId, isHidden}}) {
      const otherIds = state.hiddenNameUserIds.filter(id => id !== userId);
      state.hiddenNameUserIds = isHidden ? [...otherIds, userId] : otherIds;
    },
  },
});

export const {updatePreferences, setNameHidden} = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
