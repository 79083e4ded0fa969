// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {geolocation} from './geolocation';
import {imagePicker} from './imagePicker';
import {imageResizer} from './imageResizer';
import {locale} from './locale';
import {createMaps} from './maps';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {permissions} from './permissions';
import {share} from './share';
import {splashScreen} from './splashScreen';
import {storage} from './storage';

/** An entry point adds config, firebase, mediaStore and pushChannel to these services. */
export function createDeviceServices() {
  return {
    documentPicker,
    fileSystem,
    geolocation,
    imagePicker,
    imageResizer,
    locale,
    maps: createMaps(),
    network: createNetwork(),
    notifications: createNotifications(),
    permissions,
    share,
    splashScreen,
    storage,
  };
}
