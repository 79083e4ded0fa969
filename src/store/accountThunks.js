import {deleteAuthUser} from '../services/firebase/accountManagement';
import {signOutAccount} from '../services/firebase/accounts';
import {discardDraft} from './draftThunks';
import {setNameHidden} from './preferencesSlice';
import {eraseUserQueue} from './queue';
import {selectUserId} from './sessionSlice';
import {settingsApi} from './settingsApi';

// Both thunks end the session, which clears the store's caches and the phone's notifications.

/** The user's queue and draft stay on the phone for their next sign-in. */
export function signOut() {
  return async (dispatch, getState, {firebase, fileSystem}) => {
    await signOutAccount(firebase);
    await fileSystem.clearCacheFiles();
  };
}

/** Nothing on the phone is erased until the account is deleted. */
export function deleteAccount({password, shouldRemoveContent}) {
  return async (dispatch, getState, {firebase, fileSystem}) => {
    const userId = selectUserId(getState());
    await dispatch(
      settingsApi.endpoints.prepareAccountDeletion.initiate(
        {password, shouldRemoveContent},
        {track: false},
      ),
    ).unwrap();
    // This is not an endpoint, because the end of the session aborts every running request.
    await deleteAuthUser(firebase);
    dispatch(setNameHidden({userId, isHidden: false}));
    await Promise.all([
      dispatch(discardDraft(userId)),
      dispatch(eraseUserQueue(userId)),
      fileSystem.clearCacheFiles(),
    ]);
  };
}
