import {mkdirSync} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {AppError} from '../../../src/utils/errors';

function throwUnreadable(error) {
  throw new AppError('file-unreadable', error.message);
}

export function createFakeFileSystem({directory}) {
  const photoDirectory = path.join(directory, 'photos');
  const cacheDirectory = path.join(directory, 'cache');
  const getPhotoPath = fileName => path.join(photoDirectory, fileName);
  const getCachePath = fileName => path.join(cacheDirectory, fileName);
  mkdirSync(photoDirectory, {recursive: true});

  return {
    savePhoto: (sourceUri, fileName) =>
      fs
        .copyFile(fileURLToPath(sourceUri), getPhotoPath(fileName))
        .catch(throwUnreadable),
    getPhotoUri: fileName => pathToFileURL(getPhotoPath(fileName)).href,
    deletePhoto: fileName => fs.rm(getPhotoPath(fileName), {force: true}),
    listPhotos: async () => [...(await fs.readdir(photoDirectory))],
    async writeCacheFile(fileName, text) {
      await fs.mkdir(cacheDirectory, {recursive: true});
      await fs.writeFile(getCachePath(fileName), text);
      return pathToFileURL(getCachePath(fileName)).href;
    },
    appendCacheFile: (fileName, text) =>
      fs.appendFile(getCachePath(fileName), text),
    clearCacheFiles: () =>
      fs.rm(cacheDirectory, {recursive: true, force: true}),
    readFileAsBase64: uri =>
      fs.readFile(fileURLToPath(uri), 'base64').catch(throwUnreadable),
  };
}
