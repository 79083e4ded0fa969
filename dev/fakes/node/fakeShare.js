import fs from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

export function createFakeShare() {
  const sharedFiles = [];
  return {
    async shareFile({uri, mimeType, fileName}) {
      const text = await fs.readFile(fileURLToPath(uri), 'utf8');
      sharedFiles.push({fileName, mimeType, text});
    },

    getSharedFiles: () => sharedFiles,
  };
}
