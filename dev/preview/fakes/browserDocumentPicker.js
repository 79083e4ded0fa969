import {chooseFiles} from './chooseFiles';

export const browserDocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles();
    if (!file) {
      return null;
    }
    return {
      uri: URL.createObjectURL(file),
      fileName: file.name,
      sizeBytes: file.size,
    };
  },
};
