import {
  MAX_UPLOAD_BYTES,
  PHOTO_LONG_SIDE_PIXELS,
  PHOTO_QUALITY_PERCENT,
} from '@tidypin/domain';
import {createRefusal} from '../core/refusal.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXELS = 50_000_000;
const THUMBNAIL_LONG_SIDE_PIXELS = 320;
// A Firestore document holds at most 1 MiB, which detailed photos exceed at the default quality.
const MAX_VARIANT_BYTES = 1_000_000;
const QUALITY_STEPS_PERCENT = [PHOTO_QUALITY_PERCENT, 55, 40, 25];

async function encodeVariant(body, longSidePixels) {
  const {default: sharp} = await import('sharp');
  for (const quality of QUALITY_STEPS_PERCENT) {
    // sharp writes no metadata by default. Some cameras' files raise harmless decoder warnings.
    const bytes = await sharp(body, {
      failOn: 'error',
      limitInputPixels: MAX_INPUT_PIXELS,
    })
      .autoOrient()
      .resize(longSidePixels, longSidePixels, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({quality})
      .toBuffer()
      .catch(error => {
        throw createRefusal('photo-invalid', `body: ${error.message}`);
      });
    if (bytes.length <= MAX_VARIANT_BYTES) {
      return bytes;
    }
  }
  throw createRefusal(
    'photo-too-large',
    `body does not compress to ${MAX_VARIANT_BYTES} bytes`,
  );
}

/** Re-encodes an uploaded JPEG as `{full, thumbnail}`, both upright and without metadata. */
export async function encodePhoto(body) {
  if (body.length > MAX_UPLOAD_BYTES) {
    throw createRefusal(
      'photo-too-large',
      `body (${body.length} bytes) exceeds ${MAX_UPLOAD_BYTES} bytes`,
    );
  }
  // Checked here so that no other decoder of sharp receives untrusted bytes.
  if (!body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw createRefusal('photo-invalid', 'body is not a JPEG file');
  }
  const full = await encodeVariant(body, PHOTO_LONG_SIDE_PIXELS);
  const thumbnail = await encodeVariant(full, THUMBNAIL_LONG_SIDE_PIXELS);
  return {full, thumbnail};
}
