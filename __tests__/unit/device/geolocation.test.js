import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {geolocation} from '../../../src/services/device/geolocation';

jest.mock('react-native-geolocation-service', () => ({
  PositionError: {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    SETTINGS_NOT_SATISFIED: 5,
  },
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const NATIVE_POSITION = {
  coords: {latitude: 55.95, longitude: -3.19, accuracy: 6},
};
const POSITION = {lat: 55.95, lon: -3.19, accuracyMeters: 6};

beforeEach(() => {
  jest.clearAllMocks();
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(NATIVE_POSITION),
  );
});

function waitForPosition() {
  return new Promise((resolve, reject) =>
    geolocation.watchPosition(resolve, reject),
  );
}

test('asks for a recent, accurate fix with a timeout', async () => {
  await waitForPosition();

  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    accuracy: {android: 'high'},
    timeout: 15_000,
    maximumAge: 10_000,
  });
});

test.each([
  ['android', 1, 'Location permission not granted.', 'location-denied'],
  ['android', 2, 'No location provider available.', 'location-disabled'],
  ['android', 3, 'Location request timed out.', 'location-unavailable'],
  ['android', 5, 'Location settings are not satisfied.', 'location-disabled'],
  ['ios', 2, 'Location service is turned off', 'location-disabled'],
  ['ios', 2, 'Unable to retrieve location', 'location-unavailable'],
])(
  'maps the %s error %d "%s" to %s',
  async (platform, code, message, reason) => {
    Platform.OS = platform;
    Geolocation.getCurrentPosition.mockImplementation((_, onError) =>
      onError({code, message}),
    );

    await expect(waitForPosition()).rejects.toMatchObject({
      details: {reason},
    });
  },
);

test('gives a watcher a position before the phone moves', async () => {
  expect(await waitForPosition()).toEqual(POSITION);
});

test('does not follow a watched position with the initial one', async () => {
  const onPosition = jest.fn();
  geolocation.watchPosition(onPosition, jest.fn());
  const [emitPosition] = Geolocation.watchPosition.mock.lastCall;

  await emitPosition({coords: {latitude: 56, longitude: -3, accuracy: 4}});

  expect(onPosition.mock.calls).toEqual([
    [{lat: 56, lon: -3, accuracyMeters: 4}],
  ]);
});

test('reports nothing after unsubscribing', async () => {
  const onPosition = jest.fn();
  const unsubscribe = geolocation.watchPosition(onPosition, jest.fn());

  await unsubscribe();

  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  expect(onPosition).not.toHaveBeenCalled();
});
