import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {PHOTO_LONG_SIDE_PIXELS, PHOTO_QUALITY_PERCENT} from '@tidypin/domain';
import sharp from 'sharp';
import {AppError} from '../../../src/utils/errors';

export function createFakeImageResizer({directory}) {
  return {
    async resizePhoto(uri) {
      const outputPath = path.join(directory, `resized-${randomUUID()}.jpg`);
      try {
        await sharp(fileURLToPath(uri))
          .autoOrient()
          .resize(PHOTO_LONG_SIDE_PIXELS, PHOTO_LONG_SIDE_PIXELS, {
            fit: 'inside',
            withoutEnlargement: true,
          })
          .jpeg({quality: PHOTO_QUALITY_PERCENT})
          .toFile(outputPath);
      } catch (error) {
        throw new AppError('photo-unreadable', error.message);
      }
      return pathToFileURL(outputPath).href;
    },
  };
}
