import {AppError} from '../../../src/utils/errors';
import {readBlob} from './readBlob';

function encodeBase64(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',').at(-1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps photos in Cache Storage, so that they persist across reloads, and cache files in memory. */
export async function createBrowserFileSystem() {
  const photoCache = await window.caches.open('photos');
  const photoUris = new Map();
  const cacheFiles = new Map();
  const getCacheUri = fileName => `cache:${fileName}`;

  for (const request of await photoCache.keys()) {
    const response = await photoCache.match(request);
    const fileName = request.url.split('/').at(-1);
    photoUris.set(fileName, URL.createObjectURL(await response.blob()));
  }

  async function readFile(uri) {
    try {
      return cacheFiles.get(uri) ?? (await readBlob(uri));
    } catch (error) {
      throw new AppError('file-unreadable', `${uri}: ${error.message}`);
    }
  }

  return {
    async savePhoto(sourceUri, fileName) {
      const blob = await readFile(sourceUri);
      await photoCache.put(`/${fileName}`, new window.Response(blob));
      photoUris.set(fileName, URL.createObjectURL(blob));
    },
    getPhotoUri: fileName => photoUris.get(fileName) ?? `missing:${fileName}`,
    async deletePhoto(fileName) {
      photoUris.delete(fileName);
      await photoCache.delete(`/${fileName}`);
    },
    listPhotos: async () => [...photoUris.keys()],
    async writeCacheFile(fileName, text) {
      cacheFiles.set(getCacheUri(fileName), new Blob([text]));
      return getCacheUri(fileName);
    },
    async appendCacheFile(fileName, text) {
      const uri = getCacheUri(fileName);
      cacheFiles.set(uri, new Blob([cacheFiles.get(uri), text]));
    },
    clearCacheFiles: async () => cacheFiles.clear(),
    readFileAsBase64: async uri => encodeBase64(await readFile(uri)),

    readFile,
  };
}
