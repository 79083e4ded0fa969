import fs from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

export function createFakeDocumentPicker({directory}) {
  let pickedDocument = null;
  return {
    pickDocument: async () => pickedDocument,

    /** `content` is a string or a Buffer. Until this is called, the user cancels the picker. */
    setDocument({fileName, content}) {
      const documentPath = path.join(directory, fileName);
      fs.writeFileSync(documentPath, content);
      pickedDocument = {
        uri: pathToFileURL(documentPath).href,
        fileName,
        sizeBytes: Buffer.byteLength(content),
      };
    },
  };
}
