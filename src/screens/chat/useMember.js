import {useCallback} from 'react';
import {useDisplayName} from '../../hooks/useDisplayName';
import {useSubscription} from '../../hooks/useSubscription';
import {subscribeToPublicProfile} from '../../services/firebase/publicProfiles';

/** Returns the other member as `{id, name, isDeleted}`. Their account can be deleted while the thread is open. */
export function useMember(memberId) {
  const cachedName = useDisplayName(memberId);
  const {data: profile} = useSubscription(
    useCallback(
      (firebase, observer) =>
        subscribeToPublicProfile(firebase, memberId, observer),
      [memberId],
    ),
  );

  return {
    id: memberId,
    name: profile?.displayName ?? cachedName,
    isDeleted: profile === null,
  };
}
