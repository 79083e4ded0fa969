import {AppError} from '../../src/utils/errors';

/** capturePhoto() resolves with a URI, and choosePhotos(maxCount) with a list of them. */
export function createFakeImagePicker({
  permissions,
  capturePhoto,
  choosePhotos,
}) {
  return {
    async takePhoto() {
      const status = await permissions.checkPermission('camera');
      if (status !== 'granted') {
        throw new AppError(
          'camera-denied',
          `The camera permission is ${status}`,
        );
      }
      return capturePhoto();
    },
    async pickPhotos(maxCount) {
      const uris = await choosePhotos(maxCount);
      return uris.slice(0, maxCount);
    },
  };
}
