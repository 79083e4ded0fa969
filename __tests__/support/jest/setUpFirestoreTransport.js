// Supplies the network behaviour that Firestore's web build expects and Node lacks.
import XMLHttpRequest from 'xhr2';
import {LOOPBACK_HOST} from '../../../dev/emulators/settings';
import {addFetchGate, platformFetch} from '../../../dev/fakes/fetchGate';
import {gateXhrRequests} from '../../../dev/fakes/gateXhrRequests';

global.XMLHttpRequest = XMLHttpRequest;
gateXhrRequests();

// The emulator closes a WebChannel connection unannounced, and Node fails the request that reuses it.
global.Request = class extends global.Request {
  constructor(...parameters) {
    super(...parameters);
    this.headers.set('Connection', 'close');
  }
};

// The SDK ends a stream with a beacon. It bypasses the gates, or the emulator would keep the
// listeners of every phone that went offline.
global.navigator = {
  ...global.navigator,
  sendBeacon(url) {
    // A beacon has no way to report a failure.
    platformFetch(new global.Request(url, {method: 'POST'})).catch(() => {});
    return true;
  },
};

// After a stream fails, the SDK probes www.google.com.
addFetchGate(url => {
  const {hostname} = new URL(url);
  if (hostname !== LOOPBACK_HOST) {
    throw new TypeError(`hostname (${hostname}) is not ${LOOPBACK_HOST}`);
  }
});
