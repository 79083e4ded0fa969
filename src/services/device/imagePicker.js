import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {AppError} from '../../utils/errors';

const CAMERA_REASONS = {
  camera_unavailable: 'camera-unavailable',
  permission: 'camera-denied',
};

function getPhotoUris(
  {assets = [], errorCode, errorMessage},
  reasonsByCode = {},
) {
  if (errorCode) {
    throw new AppError(
      reasonsByCode[errorCode] ?? 'photo-unreadable',
      `The image picker returned ${errorCode}: ${errorMessage ?? 'no errorMessage'}`,
    );
  }
  const uris = assets.map(asset => asset?.uri);
  if (!uris.every(Boolean)) {
    throw new AppError('photo-unreadable', 'A picked asset has no uri');
  }
  return uris;
}

/** The caller obtains the camera permission first; on Android, launchCamera does not request it. */
async function takePhoto() {
  const response = await launchCamera({
    mediaType: 'photo',
    presentationStyle: 'fullScreen',
  });
  return getPhotoUris(response, CAMERA_REASONS)[0] ?? null;
}

async function pickPhotos(maxCount) {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
  });
  // Android's fallback document picker ignores selectionLimit.
  return getPhotoUris(response).slice(0, maxCount);
}

export const imagePicker = {takePhoto, pickPhotos};
