const FILE_SCHEME = 'file://';

function getPath(uri) {
  return uri.replace(FILE_SCHEME, '');
}

/** Copies uploads into `directory`. `files` has react-native-fs's mkdir, exists, copyFile and unlink. */
export function createFakeMediaStore({files, directory}) {
  return {
    async upload(localUri, key) {
      const storedPath = `${directory}/${key}`;
      await files.mkdir(directory);
      if (!(await files.exists(storedPath))) {
        await files.copyFile(getPath(localUri), storedPath);
      }
      return `${FILE_SCHEME}${storedPath}`;
    },
    async remove(url) {
      if (await files.exists(getPath(url))) {
        await files.unlink(getPath(url));
      }
    },
  };
}
