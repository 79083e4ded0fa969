import {errorCodes, pick} from '@react-native-documents/picker';
import {createFileError} from './fileErrors';

const CANCELLATION_CODES = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

/** sizeBytes is null when the file's provider does not report a size. */
async function pickDocument() {
  try {
    // No type filter: providers label CSV inconsistently, and most do not recognise GeoJSON.
    const [{uri, name, size}] = await pick({mode: 'import'});
    return {uri, fileName: name ?? uri.split('/').at(-1), sizeBytes: size};
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) {
      return null;
    }
    throw createFileError(error, 'file-unreadable');
  }
}

export const documentPicker = {pickDocument};
