import {DEMO_POSITION} from '../seed/demoAccounts';

/** What tests, screenshot scenarios and the preview's control panel can set on the fakes. */
export const DEFAULT_DEVICE_STATE = {
  isOnline: true,
  serverState: 'available',
  mediaFault: null,
  permissions: {
    camera: 'granted',
    location: 'granted',
    notifications: 'granted',
  },
  position: DEMO_POSITION,
  gpsState: 'available',
  languages: ['en'],
};

/** Applies the fields that `changes` has, and leaves the others as they are. */
export function applyDeviceState(services, changes) {
  const setters = {
    isOnline: services.network.setOnline,
    serverState: services.network.setServerState,
    mediaFault: services.mediaStore.setFault,
    permissions: services.permissions.setStatuses,
    position: services.geolocation.setPosition,
    gpsState: services.geolocation.setGpsState,
    languages: services.locale.setPreferredLanguages,
  };
  Object.entries(changes).forEach(([field, value]) => {
    if (!(field in setters)) {
      throw new Error(
        `Unknown device field "${field}"; expected one of ${Object.keys(setters).join(', ')}`,
      );
    }
    setters[field](value);
  });
}
