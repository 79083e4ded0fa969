import RNFS from 'react-native-fs';
import {createFileError} from './fileErrors';

// The system never purges Documents.
const PHOTO_DIRECTORY = `${RNFS.DocumentDirectoryPath}/photos`;
// On Android, react-native-share can share only from the cache directory.
const CACHE_DIRECTORY = `${RNFS.CachesDirectoryPath}/exports`;
const FILE_SCHEME = 'file://';

// react-native-fs strips the scheme without decoding. It reads Android content URIs unchanged.
function convertUriToPath(uri) {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

function convertPathToUri(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

async function deleteIfExists(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

function mapErrors(operation) {
  return (...parameters) =>
    operation(...parameters).catch(error => {
      throw createFileError(error, 'file-unreadable');
    });
}

function getPhotoPath(fileName) {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function getCachePath(fileName) {
  return `${CACHE_DIRECTORY}/${fileName}`;
}

export const fileSystem = {
  getPhotoUri: fileName => convertPathToUri(getPhotoPath(fileName)),

  savePhoto: mapErrors(async (sourceUri, fileName) => {
    await RNFS.mkdir(PHOTO_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});
    // copyFile does not overwrite on iOS.
    await deleteIfExists(getPhotoPath(fileName));
    await RNFS.copyFile(convertUriToPath(sourceUri), getPhotoPath(fileName));
  }),

  deletePhoto: mapErrors(fileName => deleteIfExists(getPhotoPath(fileName))),

  listPhotos: mapErrors(async () =>
    (await RNFS.exists(PHOTO_DIRECTORY)) ? RNFS.readdir(PHOTO_DIRECTORY) : [],
  ),

  writeCacheFile: mapErrors(async (fileName, text) => {
    await RNFS.mkdir(CACHE_DIRECTORY);
    await RNFS.writeFile(getCachePath(fileName), text, 'utf8');
    return convertPathToUri(getCachePath(fileName));
  }),

  appendCacheFile: mapErrors(async (fileName, text) =>
    RNFS.appendFile(getCachePath(fileName), text, 'utf8'),
  ),

  clearCacheFiles: mapErrors(() => deleteIfExists(CACHE_DIRECTORY)),

  readFileAsBase64: mapErrors(async uri =>
    RNFS.readFile(convertUriToPath(uri), 'base64'),
  ),
};
