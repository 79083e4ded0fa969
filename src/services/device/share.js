import Share from 'react-native-share';
import {createFileError} from './fileErrors';

async function shareFile({uri, mimeType, fileName}) {
  try {
    await Share.open({
      url: uri,
      type: mimeType,
      filename: fileName,
      failOnCancel: false,
    });
  } catch (error) {
    throw createFileError(error, 'file-unreadable');
  }
}

export const share = {shareFile};
