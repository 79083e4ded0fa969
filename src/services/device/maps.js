import {Platform} from 'react-native';
import NativeMapView, {
  Circle,
  Marker,
  Polygon,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import {requireEnvironment} from './environment';

function MapView(props) {
  return <NativeMapView {...props} provider={PROVIDER_GOOGLE} />;
}

export function createMaps() {
  // The native projects read the key. Without it, the Maps SDK crashes when the first map opens.
  requireEnvironment([
    Platform.OS === 'ios'
      ? 'GOOGLE_MAPS_IOS_API_KEY'
      : 'GOOGLE_MAPS_ANDROID_API_KEY',
  ]);
  return {MapView, Marker, Circle, Polygon};
}
