import {createEmitter} from './createEmitter';

export function createFakeNetwork() {
  const onlineChanges = createEmitter();
  const connectionChanges = createEmitter();
  let isOnline = true;
  let serverState = 'available';

  const getConnectionState = () => (isOnline ? serverState : 'failing');

  return {
    subscribe(listener) {
      listener(isOnline);
      return onlineChanges.subscribe(listener);
    },
    async refresh() {},

    setOnline(nextIsOnline) {
      if (nextIsOnline !== isOnline) {
        isOnline = nextIsOnline;
        connectionChanges.emit(getConnectionState());
        onlineChanges.emit(isOnline);
      }
    },
    /** 'available', 'stalled' (requests wait) or 'failing'. The phone stays online. */
    setServerState(nextServerState) {
      if (nextServerState !== serverState) {
        serverState = nextServerState;
        connectionChanges.emit(getConnectionState());
      }
    },
    /** The listener receives the server state, which is 'failing' while offline. */
    onConnectionChange: connectionChanges.subscribe,
    /** Waits while the state is 'stalled', then resolves with whether a request would reach the server. */
    async waitForConnection() {
      while (getConnectionState() === 'stalled') {
        await connectionChanges.waitForNext();
      }
      return getConnectionState() === 'available';
    },
  };
}
