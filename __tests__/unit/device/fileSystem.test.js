import RNFS from 'react-native-fs';
import {fileSystem} from '../../../src/services/device/fileSystem';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  CachesDirectoryPath: '/Caches',
  appendFile: jest.fn(),
  copyFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(jest.resetAllMocks);

test('saves a photo where getPhotoUri finds it', async () => {
  await fileSystem.savePhoto('file:///tmp/resized.jpg', 'a.jpg');

  expect(RNFS.copyFile).toHaveBeenCalledWith(
    '/tmp/resized.jpg',
    '/Documents/photos/a.jpg',
  );
  expect(fileSystem.getPhotoUri('a.jpg')).toBe(
    'file:///Documents/photos/a.jpg',
  );
});

test('replaces a photo of the same name', async () => {
  RNFS.exists.mockResolvedValue(true);

  await fileSystem.savePhoto('file:///tmp/resized.jpg', 'a.jpg');

  expect(RNFS.unlink).toHaveBeenCalledWith('/Documents/photos/a.jpg');
});

test('accepts the deletion of a missing photo', async () => {
  RNFS.exists.mockResolvedValue(false);

  await fileSystem.deletePhoto('a.jpg');

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

test('lists no photos before the directory exists', async () => {
  RNFS.exists.mockResolvedValue(false);

  expect(await fileSystem.listPhotos()).toEqual([]);
});

test('returns an encoded uri for a cache file', async () => {
  expect(await fileSystem.writeCacheFile('my data.csv', 'a')).toBe(
    'file:///Caches/exports/my%20data.csv',
  );
  expect(RNFS.writeFile).toHaveBeenCalledWith(
    '/Caches/exports/my data.csv',
    'a',
    'utf8',
  );
});

test('appends to a cache file', async () => {
  await fileSystem.appendCacheFile('data.csv', 'b');

  expect(RNFS.appendFile).toHaveBeenCalledWith(
    '/Caches/exports/data.csv',
    'b',
    'utf8',
  );
});

test('clears only its own cache directory', async () => {
  RNFS.exists.mockResolvedValue(true);

  await fileSystem.clearCacheFiles();

  expect(RNFS.unlink.mock.calls).toEqual([['/Caches/exports']]);
});

test.each([
  ['file:///Inbox/My%20bins.csv', '/Inbox/My bins.csv'],
  [
    'content://downloads/document/msf%3A42',
    'content://downloads/document/msf%3A42',
  ],
])('reads %s from %s', async (uri, expectedPath) => {
  await fileSystem.readFileAsBase64(uri);

  expect(RNFS.readFile).toHaveBeenCalledWith(expectedPath, 'base64');
});

test.each([
  [
    {code: 'ENSCOCOAERRORDOMAIN640', message: 'Espace insuffisant'},
    'storage-full',
  ],
  [{code: 'EUNSPECIFIED', message: 'write failed: ENOSPC'}, 'storage-full'],
  [{code: 'ENOENT', message: 'no such file or directory'}, 'file-unreadable'],
])('maps %j to %s', async (error, reason) => {
  RNFS.copyFile.mockRejectedValue(error);

  await expect(
    fileSystem.savePhoto('file:///a.jpg', 'a.jpg'),
  ).rejects.toMatchObject({details: {reason}});
});
