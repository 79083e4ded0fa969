import {AppError} from '../../src/utils/errors';
import {createEmitter} from './createEmitter';

const DEFAULT_ACCURACY_METERS = 6;

export function createFakeGeolocation({permissions}) {
  const changes = createEmitter();
  let position = null;
  let gpsState = 'available';

  async function getCurrentPosition() {
    if ((await permissions.checkPermission('location')) !== 'granted') {
      throw new AppError('location-denied', 'Location is not granted');
    }
    while (gpsState === 'searching') {
      await changes.waitForNext();
    }
    if (gpsState !== 'available') {
      throw new AppError(`location-${gpsState}`, `gpsState is "${gpsState}"`);
    }
    return position;
  }

  return {
    watchPosition(onPosition, onError) {
      let isWatching = true;
      const reportPosition = () =>
        getCurrentPosition().then(
          currentPosition => isWatching && onPosition(currentPosition),
          error => isWatching && onError(error),
        );
      const unsubscribe = changes.subscribe(reportPosition);
      reportPosition();
      return () => {
        isWatching = false;
        unsubscribe();
      };
    },

    setPosition({lat, lon, accuracyMeters = DEFAULT_ACCURACY_METERS}) {
      position = {lat, lon, accuracyMeters};
      changes.emit();
    },
    /** 'available', 'searching' (requests wait), 'disabled' or 'unavailable'. */
    setGpsState(nextGpsState) {
      gpsState = nextGpsState;
      changes.emit();
    },
  };
}
