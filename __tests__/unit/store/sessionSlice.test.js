import {configureStore} from '@reduxjs/toolkit';
import {
  dispatchForUser,
  endSession,
  selectProfile,
  sessionSlice,
  setProfile,
  startSession,
} from '../../../src/store/sessionSlice';

const PROFILE = {id: 'maya', displayName: 'Maya K.'};

test.each([
  [
    'stores the profile of the signed-in user',
    startSession({userId: 'maya'}),
    PROFILE,
  ],
  ['drops a profile that arrives after sign-out', endSession(), null],
  [
    'drops the profile of the previous account',
    startSession({userId: 'tomas'}),
    null,
  ],
])('dispatchForUser %s', (_, sessionAction, expectedProfile) => {
  const store = configureStore({reducer: {session: sessionSlice.reducer}});
  store.dispatch(sessionAction);

  store.dispatch(dispatchForUser('maya', setProfile(PROFILE)));

  expect(selectProfile(store.getState())).toEqual(expectedProfile);
});
