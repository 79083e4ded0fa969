import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectIsOnline} from '../store/deviceSlice';
import {classifyError} from '../utils/errors';
import {useIsSlow} from './useIsSlow';
import {useServices} from './useServices';

/**
 * Runs a Firestore listener while the screen is focused and returns the `query` that QueryView
 * renders. `subscribe(firebase, observer)` must be memoised and return the unsubscribe function.
 */
export function useSubscription(subscribe) {
  const {firebase} = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [attemptId, setAttemptId] = useState(0);
  const [state, setState] = useState({});

  useFocusEffect(
    useCallback(
      () =>
        subscribe(firebase, {
          onData: data => setState({subscribe, data, syncedAt: Date.now()}),
          onError: error =>
            setState(previous => ({
              ...(previous.subscribe === subscribe && previous),
              subscribe,
              attemptId,
              error: classifyError(error),
            })),
        }),
      [firebase, subscribe, attemptId],
    ),
  );

  const {data, syncedAt, ...failure} =
    state.subscribe === subscribe ? state : {};
  const error = failure.attemptId === attemptId ? failure.error : undefined;
  const isFetching = isOnline && data === undefined && !error;
  const isSlow = useIsSlow(isFetching, attemptId);

  return {
    data,
    syncedAt,
    error,
    isOffline: !isOnline,
    isFetching,
    isSlow,
    refetch: () => setAttemptId(attemptId + 1),
  };
}
