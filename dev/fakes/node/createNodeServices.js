import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {deleteApp} from 'firebase/app';
import {
  getPorts,
  getTestPortOffset,
  LOOPBACK_HOST,
} from '../../emulators/settings';
import {connectFirebaseToNetwork} from '../connectFirebaseToNetwork';
import {createFakeServices} from '../createFakeServices';
import {createEmulatorFirebase} from '../emulatorFirebase';
import {createFakeMediaStore} from '../fakeMediaStore';
import {createFakeNetwork} from '../fakeNetwork';
import {createFakeDocumentPicker} from './fakeDocumentPicker';
import {createFakeFileSystem} from './fakeFileSystem';
import {createFakeImageResizer} from './fakeImageResizer';
import {fakeMaps} from './fakeMaps';
import {createFakeShare} from './fakeShare';
import {createFakeStorage} from './fakeStorage';
import {writeCameraPhoto} from './writeCameraPhoto';

const nodeFiles = {
  mkdir: directory => fs.mkdir(directory, {recursive: true}),
  exists: async filePath => existsSync(filePath),
  copyFile: fs.copyFile,
  unlink: fs.unlink,
};

/** One fake phone on the test emulators, with its files in a temporary directory. */
export async function createNodeServices() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'tidypin-phone-'));
  const host = LOOPBACK_HOST;
  const ports = getPorts(getTestPortOffset());
  const network = createFakeNetwork();
  const firebase = createEmulatorFirebase({host, ports, appName: randomUUID()});
  const disconnect = connectFirebaseToNetwork({firebase, network, host, ports});
  const sharedFakes = createFakeServices({
    network,
    mediaStore: createFakeMediaStore({
      files: nodeFiles,
      directory: path.join(directory, 'media'),
    }),
    capturePhoto: () => writeCameraPhoto(directory),
    choosePhotos: async () => [await writeCameraPhoto(directory)],
  });

  return {
    services: {
      ...sharedFakes,
      documentPicker: createFakeDocumentPicker({directory}),
      fileSystem: createFakeFileSystem({directory}),
      firebase,
      imageResizer: createFakeImageResizer({directory}),
      maps: {...fakeMaps},
      share: createFakeShare(),
      storage: createFakeStorage(),
    },
    async dispose() {
      // Stalled and slow requests fail here, so that none reaches the next test's database.
      network.setOnline(false);
      sharedFakes.mediaStore.setFault(null);
      await deleteApp(firebase.auth.app);
      disconnect();
      await fs.rm(directory, {recursive: true, force: true, maxRetries: 3});
    },
  };
}
