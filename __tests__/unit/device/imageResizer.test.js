import ImageResizer from '@bam.tech/react-native-image-resizer';
import {imageResizer} from '../../../src/services/device/imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

test('scales down to a 1600 px JPEG at quality 70 without metadata', async () => {
  ImageResizer.createResizedImage.mockResolvedValue({uri: 'file:///small.jpg'});

  expect(await imageResizer.resizePhoto('file:///large.heic')).toBe(
    'file:///small.jpg',
  );
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///large.heic',
    1600,
    1600,
    'JPEG',
    70,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test.each([
  ['Unable to load source image from path', 'photo-unreadable'],
  ['write failed: ENOSPC (No space left on device)', 'storage-full'],
  ["Can't save the image. Check your compression format", 'storage-full'],
])('maps the error "%s" to %s', async (message, reason) => {
  ImageResizer.createResizedImage.mockRejectedValue(new Error(message));

  await expect(imageResizer.resizePhoto('file:///a.jpg')).rejects.toMatchObject(
    {details: {reason}},
  );
});
