import {Platform} from 'react-native';
import * as library from 'react-native-permissions';
import {permissions} from '../../../src/services/device/permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test.each([
  ['android', 'camera', ['android.permission.CAMERA']],
  ['android', 'location', [FINE, COARSE]],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
])('requests the %s permissions for %s', async (platform, name, expected) => {
  Platform.OS = platform;

  await permissions.requestPermission(name);

  expect(library.requestMultiple).toHaveBeenCalledWith(expected);
});

test.each([
  ['denied', 'granted', 'granted'],
  ['blocked', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'unavailable'],
])('merges fine %s and coarse %s into %s', async (fine, coarse, expected) => {
  Platform.OS = 'android';
  library.checkMultiple.mockResolvedValueOnce({[FINE]: fine, [COARSE]: coarse});

  expect(await permissions.checkPermission('location')).toBe(expected);
});

test('keeps location granted on iOS when the precise location prompt fails', async () => {
  library.requestLocationAccuracy.mockRejectedValueOnce(
    new Error('promptDeclined'),
  );

  expect(await permissions.requestPermission('location')).toBe('granted');
  expect(library.requestLocationAccuracy).toHaveBeenCalledWith({
    purposeKey: 'PreciseLocationPurpose',
  });
});

test.each([
  ['checkPermission', 'checkNotifications'],
  ['requestPermission', 'requestNotifications'],
])('%s returns the status of %s', async (methodName, libraryMethodName) => {
  library[libraryMethodName].mockResolvedValueOnce({
    status: 'blocked',
    settings: {},
  });

  expect(await permissions[methodName]('notifications')).toBe('blocked');
});

test('does not pass a press event on to openSettings', async () => {
  await permissions.openSettings({nativeEvent: {}});

  expect(library.openSettings).toHaveBeenCalledWith('application');
});
