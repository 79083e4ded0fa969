// The entry point of debug builds: the real device adapters on the local Firebase emulators.
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry, DevSettings} from 'react-native';
import RNFS from 'react-native-fs';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createDeviceServices} from '../src/services/device/createDeviceServices';
import {createDeviceMediaStore} from '../src/services/device/mediaStore';
import {getPorts, LOOPBACK_HOST} from './emulators/settings';
import {addMediaFaults} from './fakes/addMediaFaults';
import {DEMO_CONFIG} from './fakes/demoConfig';
import {
  createEmulatorFirebase,
  getEmulatorMediaUrl,
} from './fakes/emulatorFirebase';
import {createFakeMediaStore} from './fakes/fakeMediaStore';
import {createFakePushChannel} from './fakes/fakePushChannel';
import {DEMO_REPORT_IDS} from './seed/demoIds';

// 'fake' keeps photos on this phone. 'http' uploads them to serveMedia, as a release build does.
const MEDIA_STORE_NAME = 'fake';
// Android reaches the loopback address through `adb reverse`.
const EMULATORS = {host: LOOPBACK_HOST, ports: getPorts()};

const deviceServices = createDeviceServices();
const firebase = createEmulatorFirebase({
  ...EMULATORS,
  persistence: getReactNativePersistence(deviceServices.storage),
});
const mediaStores = {
  fake: createFakeMediaStore({
    files: RNFS,
    directory: `${RNFS.DocumentDirectoryPath}/fake-media`,
  }),
  http: createDeviceMediaStore({
    auth: firebase.auth,
    baseUrl: getEmulatorMediaUrl(EMULATORS),
  }),
};
const services = {
  ...deviceServices,
  config: DEMO_CONFIG,
  firebase,
  mediaStore: addMediaFaults(mediaStores[MEDIA_STORE_NAME]),
  pushChannel: createFakePushChannel(deviceServices),
};

DevSettings.addMenuItem('Emit a test notification', () =>
  services.pushChannel.emitMessage({
    type: 'reportCleaned',
    targetId: DEMO_REPORT_IDS.cleaned,
  }),
);
for (const fault of [null, 'slow', 'fail', 'refuse']) {
  DevSettings.addMenuItem(`Media fault: ${fault ?? 'none'}`, () =>
    services.mediaStore.setFault(fault),
  );
}

function DevelopmentApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DevelopmentApp);
