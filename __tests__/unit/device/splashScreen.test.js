import BootSplash from 'react-native-bootsplash';
import {splashScreen} from '../../../src/services/device/splashScreen';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));

test('fades the splash screen out', () => {
  splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
