import {randomUUID} from 'node:crypto';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import sharp from 'sharp';

/** Writes a JPEG that, like a camera's, is too large and has a GPS position. Returns its URI. */
export async function writeCameraPhoto(directory) {
  const photoPath = path.join(directory, `original-${randomUUID()}.jpg`);
  await sharp({
    create: {width: 2000, height: 1000, channels: 3, background: 'olive'},
  })
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '45/1 45/1 0/1'}})
    .toFile(photoPath);
  return pathToFileURL(photoPath).href;
}
