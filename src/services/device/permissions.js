import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {
  NATIVE_PERMISSIONS,
  PRECISE_LOCATION_PURPOSE_KEY,
} from './nativePermissions';

const STATUS_PRECEDENCE = ['granted', 'denied', 'blocked', 'unavailable'];

// Android grants only the coarse permission when the user chooses "Approximate".
function mergeStatuses(statusByPermission) {
  const statuses = Object.values(statusByPermission);
  return STATUS_PRECEDENCE.find(status => statuses.includes(status));
}

/** Android reports `blocked` only from requestPermission; here it reports `denied`. */
async function checkPermission(name) {
  if (name === 'notifications') {
    const {status} = await checkNotifications();
    return status;
  }
  return mergeStatuses(
    await checkMultiple(NATIVE_PERMISSIONS[Platform.OS][name]),
  );
}

async function requestPermission(name) {
  if (name === 'notifications') {
    const {status} = await requestNotifications(['alert', 'sound']);
    return status;
  }
  const status = mergeStatuses(
    await requestMultiple(NATIVE_PERMISSIONS[Platform.OS][name]),
  );
  if (Platform.OS === 'ios' && name === 'location' && status === 'granted') {
    // Prompts only if "Precise" is off. Approximate location stays granted whatever the outcome.
    await Promise.allSettled([
      requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY}),
    ]);
  }
  return status;
}

export const permissions = {
  checkPermission,
  requestPermission,
  openSettings: () => openSettings('application'),
};
