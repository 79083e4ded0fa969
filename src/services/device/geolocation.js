import {Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import {AppError} from '../../utils/errors';

// The library's defaults are no timeout, a cached fix of any age and a 100 m filter.
const FIX_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 10_000;
const WATCH_DISTANCE_FILTER_METERS = 5;
const WATCH_INTERVAL_MS = 5_000;

const COMMON_OPTIONS = {
  accuracy: {android: 'high', ios: 'nearestTenMeters'},
  // Closing Android's dialog returns the app to the foreground, where screens request a position
  // again. The app shows its own notice, and uses plain GPS if Google's accuracy service is off.
  showLocationDialog: false,
  forceRequestLocation: true,
};

function convertPosition({coords}) {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyMeters: coords.accuracy,
  };
}

function getErrorReason({code, message}) {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'location-denied';
  }
  // iOS also reports POSITION_UNAVAILABLE for a lost signal; only the message differs.
  const isDisabled =
    code === PositionError.SETTINGS_NOT_SATISFIED ||
    (code === PositionError.POSITION_UNAVAILABLE &&
      (Platform.OS === 'android' || message.includes('turned off')));
  return isDisabled ? 'location-disabled' : 'location-unavailable';
}

function convertError(error) {
  return new AppError(
    getErrorReason(error),
    `Geolocation failed with code ${error.code}: ${error.message}`,
  );
}

function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      position => resolve(convertPosition(position)),
      error => reject(convertError(error)),
      {...COMMON_OPTIONS, timeout: FIX_TIMEOUT_MS, maximumAge: MAX_FIX_AGE_MS},
    );
  });
}

function watchPosition(onPosition, onError) {
  let needsInitialResult = true;
  const watchId = Geolocation.watchPosition(
    position => {
      needsInitialResult = false;
      onPosition(convertPosition(position));
    },
    error => onError(convertError(error)),
    {
      ...COMMON_OPTIONS,
      distanceFilter: WATCH_DISTANCE_FILTER_METERS,
      interval: WATCH_INTERVAL_MS,
    },
  );
  // Watchers share one native observer that has no timeout and emits nothing until the phone moves.
  getCurrentPosition().then(
    position => needsInitialResult && onPosition(position),
    error => needsInitialResult && onError(error),
  );
  return () => {
    needsInitialResult = false;
    Geolocation.clearWatch(watchId);
  };
}

export const geolocation = {watchPosition};
