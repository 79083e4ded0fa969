import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {subscribeToOrganisation} from '../services/firebase/organisations';
import {selectCacheEntry, setCacheEntry} from '../store/offlineCacheSlice';
import {selectProfile} from '../store/sessionSlice';
import {useSubscription} from './useSubscription';

/**
 * Returns the live `query` of the signed-in user's organisation; `data` is null for a non-member.
 * Screens share it through the offline cache, so each opens with the last known state.
 */
export function useOwnOrganisation() {
  const dispatch = useDispatch();
  const orgId = useSelector(state => selectProfile(state)?.orgId);
  const key = `organisation/${orgId}`;
  const cacheEntry = useSelector(state => selectCacheEntry(state, key));

  const subscribe = useCallback(
    (firebase, {onData, onError}) => {
      if (!orgId) {
        onData(null);
        return undefined;
      }
      return subscribeToOrganisation(firebase, orgId, {
        onData(data) {
          dispatch(setCacheEntry({key, data, syncedAt: Date.now()}));
          onData(data);
        },
        onError,
      });
    },
    [dispatch, orgId, key],
  );

  return {
    ...useSubscription(subscribe),
    data: orgId ? cacheEntry?.data : null,
    syncedAt: cacheEntry?.syncedAt,
  };
}
