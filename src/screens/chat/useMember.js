import {useCallback, useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {useDisplayName} from '../../hooks/useDisplayName';
import {useSubscription} from '../../hooks/useSubscription';
import {subscribeToPublicProfile} from '../../services/firebase/publicProfiles';
import {cachePublicProfile} from '../../store/accountsApi';

/** Returns the other member as `{id, name, isDeleted}`. Their account can be deleted while the thread is open. */
export function useMember(memberId) {
  const dispatch = useDispatch();
  const cachedName = useDisplayName(memberId);
  const {data: profile} = useSubscription(
    useCallback(
      (firebase, observer) =>
        subscribeToPublicProfile(firebase, memberId, observer),
      [memberId],
    ),
  );

  // The chat list reads names from the cache.
  useEffect(() => {
    if (profile) {
      dispatch(cachePublicProfile(profile));
    }
  }, [dispatch, profile]);

  return {
    id: memberId,
    name: profile?.displayName ?? cachedName,
    isDeleted: profile === null,
  };
}
