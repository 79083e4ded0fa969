import {act, configure, render} from '@testing-library/react-native';
import {applyDeviceState} from '../../dev/fakes/deviceState';
import {isMenuMounted, openRoute} from '../../dev/openRoute';
import {App} from '../../src/App';
import {navigationRef} from '../../src/navigation/navigationRef';
import {createTestServices} from './createTestServices';
import {expectAccessibleControls} from './expectAccessibleControls';
import {cancelAppTimers} from './jest/appTimers';
import {onTestFinished} from './jest/onTestFinished';
import {waitUntil} from './waitUntil';

// With an empty Jest cache, the first launch compiles the libraries.
const LAUNCH_TIMEOUT_MS = 120_000;

// The first call of a function starts an emulator process, which takes seconds.
configure({asyncUtilTimeout: 40_000});

/** Live listeners update the app at any time, as on a phone, so updates outside act() are expected. */
function allowUpdatesOutsideAct() {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  onTestFinished(() => {
    global.IS_REACT_ACT_ENVIRONMENT = true;
  });
}

/**
 * Mounts the real App on fakes and the emulators, signed in as `user`, and opens `route`.
 * `device` has fields of DEFAULT_DEVICE_STATE; its isOnline and serverState apply once the profile
 * has loaded. When the test finishes, the controls on screen are checked for a role and a name.
 */
export async function renderApp({
  user,
  route,
  params,
  device: {isOnline = true, serverState = 'available', ...device} = {},
  services: overrides,
} = {}) {
  allowUpdatesOutsideAct();
  onTestFinished(cancelAppTimers);
  const services = await createTestServices({user, overrides});
  const setDevice = changes => act(() => applyDeviceState(services, changes));
  const navigate = (...destination) => act(() => openRoute(...destination));

  setDevice(device);
  let view = render(<App services={services} />);
  onTestFinished(() => view.unmount());
  onTestFinished(() => expectAccessibleControls(view.UNSAFE_root));

  // Only a user with a profile, and so with a displayName, gets past the sign-up screens.
  const waitUntilLaunched = () =>
    waitUntil(
      user?.displayName && services.firebase.auth.currentUser
        ? isMenuMounted
        : () => navigationRef.isReady(),
      LAUNCH_TIMEOUT_MS,
    );
  await waitUntilLaunched();
  setDevice({isOnline, serverState});
  if (route) {
    navigate(route, params);
  }

  return {
    services,
    setDevice,
    navigate,
    /** Launches the app again with the same storage, files, login and device state. */
    async restartApp() {
      view.unmount();
      cancelAppTimers();
      view = render(<App services={services} />);
      await waitUntilLaunched();
    },
  };
}
