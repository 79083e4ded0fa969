import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import {createNetwork} from '../../../src/services/device/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the polling of a third-party host', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  ['android', true, true, true],
  ['android', true, null, true],
  ['android', true, false, false],
  ['android', false, false, false],
  ['ios', null, null, true],
  ['ios', true, false, true],
  ['ios', false, false, false],
])(
  'on %s, connected %s and reachable %s is online: %s',
  (platform, isConnected, isInternetReachable, expected) => {
    Platform.OS = platform;
    const listener = jest.fn();
    createNetwork().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({isConnected, isInternetReachable});

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);
