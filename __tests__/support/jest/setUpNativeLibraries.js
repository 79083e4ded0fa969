import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import {AppState, Dimensions} from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset's defaults are a 750-point window, 200% text and no app state.
const PHONE_METRICS = {width: 390, height: 844, scale: 3, fontScale: 1};
Dimensions.set({window: PHONE_METRICS, screen: PHONE_METRICS});
AppState.currentState = 'active';
