import {AppError} from '../../../src/utils/errors';

const DOCUMENTS_URI = 'file:///documents/';

/** A file's content is the URI that it was copied from, so a test can trace an upload to its source. */
export function getResizedUri(sourceUri) {
  return `${sourceUri}#resized`;
}

/**
 * The services of one app process on `phone`, which outlives it. After terminateProcess() no call
 * has an effect or returns, as when the system ends the app.
 */
export function createProcessServices(phone, transport) {
  const authListeners = new Set();
  let isTerminated = false;

  function bindToProcess(operation) {
    return async (...args) =>
      isTerminated ? new Promise(() => {}) : operation(...args);
  }

  function assertFreeSpace() {
    if (phone.isDiskFull) {
      throw new AppError('storage-full', 'ENOSPC: no space left on device');
    }
  }

  const auth = {
    currentUser: null,
    onAuthStateChanged(listener) {
      authListeners.add(listener);
      if (auth.currentUser) {
        listener(auth.currentUser);
      }
      return () => authListeners.delete(listener);
    },
  };
  const sendRequest = bindToProcess((name, input) =>
    transport.sendRequest(name, auth.currentUser?.uid, input),
  );

  const services = {
    firebase: {auth, functions: {sendRequest}},
    mediaStore: {
      upload: (uri, key) =>
        sendRequest('upload', {
          key,
          content: phone.files.get(uri.replace(DOCUMENTS_URI, '')),
        }),
    },
    imageResizer: {resizePhoto: async uri => getResizedUri(uri)},
    fileSystem: {
      getPhotoUri: fileName => DOCUMENTS_URI + fileName,
      listPhotos: bindToProcess(() => [...phone.files.keys()]),
      deletePhoto: bindToProcess(fileName => phone.files.delete(fileName)),
      savePhoto: bindToProcess((sourceUri, fileName) => {
        assertFreeSpace();
        phone.files.set(fileName, sourceUri);
      }),
    },
    storage: {
      getItem: bindToProcess(key => {
        if (phone.unreadableKey === key) {
          throw new Error('SQLITE_IOERR: disk I/O error');
        }
        return phone.storedValues.get(key) ?? null;
      }),
      setItem: bindToProcess((key, value) => {
        assertFreeSpace();
        phone.storedValues.set(key, value);
      }),
    },
  };

  return {
    services,
    setAuthUser(userId) {
      auth.currentUser = userId && {uid: userId};
      authListeners.forEach(listener => listener(auth.currentUser));
    },
    terminateProcess() {
      isTerminated = true;
    },
  };
}
