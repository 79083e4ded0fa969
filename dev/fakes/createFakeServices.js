import {addMediaFaults} from './addMediaFaults';
import {DEMO_CONFIG} from './demoConfig';
import {applyDeviceState, DEFAULT_DEVICE_STATE} from './deviceState';
import {createFakeGeolocation} from './fakeGeolocation';
import {createFakeImagePicker} from './fakeImagePicker';
import {createFakeLocale} from './fakeLocale';
import {createFakeNotifications} from './fakeNotifications';
import {createFakePermissions} from './fakePermissions';
import {createFakePushChannel} from './fakePushChannel';

/** The fakes that are the same in Jest and in the browser preview. */
export function createFakeServices({
  network,
  mediaStore,
  capturePhoto,
  choosePhotos,
}) {
  const permissions = createFakePermissions();
  const services = {
    config: DEMO_CONFIG,
    geolocation: createFakeGeolocation({permissions}),
    imagePicker: createFakeImagePicker({
      permissions,
      capturePhoto,
      choosePhotos,
    }),
    locale: createFakeLocale(),
    mediaStore: addMediaFaults(mediaStore, network),
    network,
    notifications: createFakeNotifications(),
    permissions,
    pushChannel: createFakePushChannel({permissions}),
    splashScreen: {async hide() {}},
  };
  applyDeviceState(services, DEFAULT_DEVICE_STATE);
  return services;
}
