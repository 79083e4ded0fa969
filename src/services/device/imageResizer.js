import ImageResizer from '@bam.tech/react-native-image-resizer';
import {PHOTO_LONG_SIDE_PIXELS, PHOTO_QUALITY_PERCENT} from '@tidypin/domain';
import {createFileError} from './fileErrors';

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

async function resizePhoto(uri) {
  try {
    const resizedImage = await ImageResizer.createResizedImage(
      uri,
      PHOTO_LONG_SIDE_PIXELS,
      PHOTO_LONG_SIDE_PIXELS,
      'JPEG',
      PHOTO_QUALITY_PERCENT,
      ROTATION_DEGREES,
      DEFAULT_OUTPUT_DIRECTORY,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    return resizedImage.uri;
  } catch (error) {
    throw createFileError(error, 'photo-unreadable');
  }
}

export const imageResizer = {resizePhoto};
