import {PHOTO_LONG_SIDE_PIXELS, PHOTO_QUALITY_PERCENT} from '@tidypin/domain';
import {AppError} from '../../../src/utils/errors';
import {readBlob} from './readBlob';

async function decodePhoto(uri) {
  try {
    return await window.createImageBitmap(await readBlob(uri), {
      imageOrientation: 'from-image',
    });
  } catch (error) {
    throw new AppError('photo-unreadable', error.message);
  }
}

export const browserImageResizer = {
  async resizePhoto(uri) {
    const bitmap = await decodePhoto(uri);
    const scale = Math.min(
      1,
      PHOTO_LONG_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height),
    );
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));
    const canvas = new window.OffscreenCanvas(width, height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: PHOTO_QUALITY_PERCENT / 100,
    });
    return URL.createObjectURL(blob);
  },
};
