import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';

// A null value means unknown, not offline. Only Android has a native reachability check;
// with polling off, isInternetReachable is always false on iOS.
function isOnline({isConnected, isInternetReachable}) {
  return (
    isConnected !== false &&
    (Platform.OS === 'ios' || isInternetReachable !== false)
  );
}

export function createNetwork() {
  // By default NetInfo polls clients3.google.com on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isOnline(state))),
    refresh: () => NetInfo.refresh(),
  };
}
