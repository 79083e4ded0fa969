import {setLogLevel} from 'firebase/firestore';
import {setFirestoreConnectivity} from '../../src/services/firebase/connectivity';
import {addFetchGate} from './fetchGate';

/**
 * Makes Firestore, and every HTTP request to the emulators (Auth, callables, media), follow the
 * fake network. Returns the function that undoes it.
 */
export function connectFirebaseToNetwork({firebase, network, host, ports}) {
  const emulatorOrigins = [ports.auth, ports.firestore, ports.functions].map(
    port => `http://${host}:${port}/`,
  );
  const removeFetchGate = addFetchGate(async url => {
    const isEmulatorUrl = emulatorOrigins.some(origin =>
      url.startsWith(origin),
    );
    if (isEmulatorUrl && !(await network.waitForConnection())) {
      throw new TypeError('Network request failed');
    }
  });
  const unsubscribe = network.onConnectionChange(state => {
    // The SDK logs an error when the server does not answer, which a stall intends.
    setLogLevel(state === 'stalled' ? 'silent' : 'warn');
    setFirestoreConnectivity(firebase, state !== 'failing');
  });

  return () => {
    removeFetchGate();
    unsubscribe();
  };
}
