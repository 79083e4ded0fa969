import {useEffect} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {subscribeToAccount} from '../services/firebase/accounts';
import {subscribeToCategories} from '../services/firebase/categories';
import {subscribeToProfile} from '../services/firebase/users';
import {useRefreshClaimsMutation} from '../store/accountsApi';
import {api} from '../store/api';
import {setCategories} from '../store/categoriesSlice';
import {selectIsOnline} from '../store/deviceSlice';
import {updatePreferences} from '../store/preferencesSlice';
import {
  dispatchForUser,
  endSession,
  selectProfile,
  selectUserId,
  setProfile,
  startSession,
} from '../store/sessionSlice';
import {subscribeWithRetry} from '../utils/subscribeWithRetry';
import {useServices} from './useServices';

/** The stored session stands until Firebase Auth answers, which can take a minute offline. */
function useAccountSync() {
  const {firebase} = useServices();
  const store = useStore();

  useEffect(
    () =>
      subscribeToAccount(firebase, account => {
        const storedUserId = selectUserId(store.getState());
        if (storedUserId && storedUserId !== account?.userId) {
          store.dispatch(endSession());
        }
        if (account) {
          store.dispatch(startSession(account));
        }
      }),
    [firebase, store],
  );
}

function useProfileSync(userId) {
  const {firebase} = useServices();
  const store = useStore();

  useEffect(() => {
    if (!userId) {
      return undefined;
    }

    function storeProfile(profile) {
      if (
        profile &&
        profile.language !== selectProfile(store.getState())?.language
      ) {
        store.dispatch(updatePreferences({language: profile.language}));
      }
      store.dispatch(dispatchForUser(userId, setProfile(profile)));
    }

    const unsubscribeFromProfile = subscribeWithRetry(
      observer => subscribeToProfile(firebase, userId, observer),
      {onData: storeProfile},
    );
    const unsubscribeFromCategories = subscribeWithRetry(
      observer => subscribeToCategories(firebase, observer),
      {onData: categories => store.dispatch(setCategories(categories))},
    );
    return () => {
      unsubscribeFromProfile();
      unsubscribeFromCategories();
    };
  }, [firebase, store, userId]);
}

/** A role or membership change reaches the ID token without a new sign-in. */
function useClaimsSync() {
  const isOnline = useSelector(selectIsOnline);
  const {role, orgId, claimsUpdatedAt} = useSelector(selectProfile) ?? {};
  const [refreshClaims] = useRefreshClaimsMutation();

  useEffect(() => {
    if (role && isOnline) {
      refreshClaims({role, orgId});
    }
  }, [refreshClaims, role, orgId, claimsUpdatedAt, isOnline]);
}

export function useSessionSync() {
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);

  useAccountSync();
  useProfileSync(userId);
  useClaimsSync();

  // No result that one account read is left for the next.
  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    return () => {
      dispatch(api.util.resetApiState());
    };
  }, [dispatch, userId]);
}
