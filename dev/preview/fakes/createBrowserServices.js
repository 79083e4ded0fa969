import {browserLocalPersistence} from 'firebase/auth';
import {createFirestorePushChannel} from '../../../src/services/firebase/firestorePushChannel';
import {createHttpMediaStore} from '../../../src/services/firebase/httpMediaStore';
import {
  getDevelopmentPortOffset,
  getPorts,
  LOOPBACK_HOST,
} from '../../emulators/settings';
import {connectFirebaseToNetwork} from '../../fakes/connectFirebaseToNetwork';
import {createFakeServices} from '../../fakes/createFakeServices';
import {
  createEmulatorFirebase,
  getEmulatorMediaUrl,
} from '../../fakes/emulatorFirebase';
import {createFakeNetwork} from '../../fakes/fakeNetwork';
import {gateXhrRequests} from '../../fakes/gateXhrRequests';
import {MapView} from '../map/MapView';
import {Marker} from '../map/Marker';
import {Circle, Polygon} from '../map/shapes';
import {updatePreviewSettings} from '../previewSettings';
import {browserDocumentPicker} from './browserDocumentPicker';
import {createBrowserFileSystem} from './browserFileSystem';
import {browserImageResizer} from './browserImageResizer';
import {createBrowserShare} from './browserShare';
import {browserStorage} from './browserStorage';
import {chooseFiles} from './chooseFiles';
import {drawCameraPhoto} from './drawCameraPhoto';
import {readBlob} from './readBlob';

async function choosePhotos(maxCount) {
  const files = await chooseFiles({accept: 'image/*', multiple: maxCount > 1});
  return files.map(file => URL.createObjectURL(file));
}

/** Delivers the server's notifications as well as the fake's test messages. */
function mergePushChannels(fakeChannel, serverChannel) {
  return {
    ...fakeChannel,
    onMessage(listener) {
      const unsubscribers = [fakeChannel, serverChannel].map(channel =>
        channel.onMessage(listener),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}

export async function createBrowserServices() {
  const emulators = {
    host: LOOPBACK_HOST,
    ports: getPorts(getDevelopmentPortOffset()),
  };
  const network = createFakeNetwork();
  const firebase = createEmulatorFirebase({
    ...emulators,
    persistence: browserLocalPersistence,
  });
  connectFirebaseToNetwork({firebase, network, ...emulators});
  gateXhrRequests();
  const fileSystem = await createBrowserFileSystem();
  const sharedFakes = createFakeServices({
    network,
    // A browser cannot display the file URLs of the fake MediaStore.
    mediaStore: createHttpMediaStore({
      auth: firebase.auth,
      baseUrl: getEmulatorMediaUrl(emulators),
      createRequestBody: readBlob,
    }),
    capturePhoto: drawCameraPhoto,
    choosePhotos,
  });

  return {
    ...sharedFakes,
    documentPicker: browserDocumentPicker,
    fileSystem,
    firebase,
    imageResizer: browserImageResizer,
    locale: {
      ...sharedFakes.locale,
      isRightToLeft: () => document.dir === 'rtl',
      restartWithDirection(isRightToLeft) {
        updatePreviewSettings({isRightToLeft});
        window.location.replace('/');
      },
    },
    maps: {MapView, Marker, Circle, Polygon},
    pushChannel: mergePushChannels(
      sharedFakes.pushChannel,
      createFirestorePushChannel({
        firebase,
        permissions: sharedFakes.permissions,
      }),
    ),
    share: createBrowserShare({fileSystem}),
    storage: browserStorage,
  };
}
