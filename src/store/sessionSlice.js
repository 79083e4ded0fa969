import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  userId: null,
  email: null,
  profile: null,
  isProfileMissing: false,
  // The sign-up form's profile fields, kept until the server has stored them.
  pendingProfile: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession(state, {payload: {userId, email}}) {
      state.userId = userId;
      state.email = email;
    },
    endSession: () => initialState,
    setProfile(state, {payload: profile}) {
      state.profile = profile;
      state.isProfileMissing = profile === null;
      if (profile) {
        state.pendingProfile = null;
      }
    },
    setPendingProfile(state, {payload: pendingProfile}) {
      state.pendingProfile = pendingProfile;
    },
  },
  selectors: {
    selectUserId: state => state.userId,
    selectEmail: state => state.email,
    selectProfile: state => state.profile,
    selectIsProfileMissing: state => state.isProfileMissing,
    selectPendingProfile: state => state.pendingProfile,
  },
});

export const {startSession, endSession, setProfile, setPendingProfile} =
  sessionSlice.actions;
export const {
  selectUserId,
  selectEmail,
  selectProfile,
  selectIsProfileMissing,
  selectPendingProfile,
} = sessionSlice.selectors;

/**
 * Dispatches `action` only while userId is signed in. A listener can deliver a snapshot between
 * endSession and the effect cleanup that stops it, which would leave that data for the next account.
 */
export function dispatchForUser(userId, action) {
  return (dispatch, getState) => {
    if (selectUserId(getState()) === userId) {
      dispatch(action);
    }
  };
}
