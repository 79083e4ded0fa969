import {createSlice} from '@reduxjs/toolkit';

/** Choices that this phone remembers, whoever is signed in. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    // null follows the phone's language.
    language: null,
    isNameHidden: false,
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
  },
});

export const {updatePreferences} = preferencesSlice.actions;
export const selectPreferences = preferencesSlice.selectSlice;
