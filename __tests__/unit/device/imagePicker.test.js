import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from '../../../src/services/device/imagePicker';

jest.mock('react-native-image-picker');

beforeEach(jest.clearAllMocks);

test('returns the uri of the photo taken', async () => {
  launchCamera.mockResolvedValue({assets: [{uri: 'file:///a.jpg'}]});

  expect(await imagePicker.takePhoto()).toBe('file:///a.jpg');
});

test('returns null when the camera is cancelled', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await imagePicker.takePhoto()).toBeNull();
});

test.each([
  ['camera_unavailable', 'camera-unavailable'],
  ['permission', 'camera-denied'],
  ['others', 'photo-unreadable'],
])('maps the camera error %s to %s', async (errorCode, reason) => {
  launchCamera.mockResolvedValue({errorCode});

  await expect(imagePicker.takePhoto()).rejects.toMatchObject({
    details: {reason},
  });
});

test('limits a gallery selection to maxCount', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'a'}, {uri: 'b'}, {uri: 'c'}],
  });

  expect(await imagePicker.pickPhotos(2)).toEqual(['a', 'b']);
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 2,
  });
});

test('rejects a gallery asset that has no uri', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{}]});

  await expect(imagePicker.pickPhotos(1)).rejects.toMatchObject({
    details: {reason: 'photo-unreadable'},
  });
});
