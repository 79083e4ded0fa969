import {MAX_UPLOAD_BYTES} from '@tidypin/domain';
import sharp from 'sharp';
import {encodePhoto} from '../../../functions/src/media/encodePhoto';
import {createImage} from '../../support/media';

async function readSize(bytes) {
  const {width, height} = await sharp(bytes).metadata();
  return [width, height];
}

test('scales a photo to 1600 px and its thumbnail to 320 px', async () => {
  const body = await createImage({width: 3200, height: 2400}).toBuffer();

  const {full, thumbnail} = await encodePhoto(body);

  expect(await readSize(full)).toEqual([1600, 1200]);
  expect(await readSize(thumbnail)).toEqual([320, 240]);
});

test('applies the EXIF orientation without enlarging', async () => {
  const body = await createImage().withMetadata({orientation: 6}).toBuffer();

  const {full} = await encodePhoto(body);

  expect(await readSize(full)).toEqual([48, 64]);
});

test('strips location metadata', async () => {
  const body = await createImage()
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '48/1 52/1 0/1'}})
    .toBuffer();

  const {full} = await encodePhoto(body);

  expect(await sharp(body).metadata()).toHaveProperty('exif');
  expect(await sharp(full).metadata()).not.toHaveProperty('exif');
});

test('lowers the quality until a detailed photo fits a document', async () => {
  const body = await createImage({width: 1600, height: 1600, noiseSigma: 70})
    .jpeg({quality: 70})
    .toBuffer();

  const {full} = await encodePhoto(body);

  expect(body.length).toBeGreaterThan(2 ** 20);
  expect(full.length).toBeLessThanOrEqual(1_000_000);
});

test.each([
  ['an empty body', async () => Buffer.alloc(0)],
  ['a PNG', () => createImage().png().toBuffer()],
  ['a bare JPEG signature', async () => Buffer.from('ffd8ff3c3e', 'hex')],
  [
    'a truncated JPEG',
    async () =>
      (await createImage({noiseSigma: 70}).toBuffer()).subarray(0, -500),
  ],
])('refuses %s', async (_, createBody) => {
  await expect(encodePhoto(await createBody())).rejects.toMatchObject({
    details: {reason: 'photo-invalid'},
  });
});

test('refuses a body above the size limit', async () => {
  const body = Buffer.alloc(MAX_UPLOAD_BYTES + 1);

  await expect(encodePhoto(body)).rejects.toMatchObject({
    details: {reason: 'photo-too-large'},
  });
});
