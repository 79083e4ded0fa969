import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {setFirestoreConnectivity} from '../services/firebase/connectivity';
import {enterForeground, setIsOnline} from '../store/deviceSlice';
import {useServices} from './useServices';

/** Mirrors connectivity and foreground changes into the store. */
export function useDeviceSync() {
  const {firebase, network} = useServices();
  const dispatch = useDispatch();

  useEffect(
    () =>
      network.subscribe(isOnline => {
        setFirestoreConnectivity(firebase, isOnline);
        dispatch(setIsOnline(isOnline));
      }),
    [firebase, network, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        network.refresh();
        dispatch(enterForeground());
      }
    });
    return () => subscription.remove();
  }, [network, dispatch]);
}
