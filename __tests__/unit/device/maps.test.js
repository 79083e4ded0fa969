import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Platform} from 'react-native';
import {createMaps} from '../../../src/services/device/maps';

jest.mock('react-native-config', () => ({GOOGLE_MAPS_IOS_API_KEY: 'key'}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: require('react-native').View,
  PROVIDER_GOOGLE: 'google',
}));

beforeEach(() => {
  Platform.OS = 'ios';
});

test('uses the Google provider', () => {
  const {MapView} = createMaps();

  render(<MapView testID="map" />);

  expect(screen.getByTestId('map')).toHaveProp('provider', 'google');
});

test('forwards the ref to the native map', () => {
  const {MapView} = createMaps();
  const mapRef = createRef();

  render(<MapView ref={mapRef} />);

  expect(mapRef.current.props.provider).toBe('google');
});

test('names the missing key of the running platform', () => {
  Platform.OS = 'android';

  expect(createMaps).toThrow('GOOGLE_MAPS_ANDROID_API_KEY');
});
