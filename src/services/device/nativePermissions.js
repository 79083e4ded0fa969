/** react-native-permissions identifiers by platform. Notifications have their own API. */
export const NATIVE_PERMISSIONS = {
  android: {
    camera: ['android.permission.CAMERA'],
    // Android 12 ignores a request for fine location without coarse location.
    location: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
  },
  ios: {
    camera: ['ios.permission.CAMERA'],
    location: ['ios.permission.LOCATION_WHEN_IN_USE'],
  },
};

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
export const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseLocationPurpose';
