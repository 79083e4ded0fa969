import {AppError} from '../../utils/errors';

// NSFileWriteOutOfSpaceError and ENOSPC. iOS localises the message; Android sets no code.
const IOS_STORAGE_FULL_CODES = [
  'ENSCOCOAERRORDOMAIN640',
  'ENSPOSIXERRORDOMAIN28',
];
// The last is the iOS image resizer's only message for a failed write.
const STORAGE_FULL_PATTERN = /ENOSPC|No space left|Can't save the image/;

/** Converts a native I/O error to an AppError with reason `storage-full` or defaultReason. */
export function createFileError(error, defaultReason) {
  const isStorageFull =
    IOS_STORAGE_FULL_CODES.includes(error.code) ||
    STORAGE_FULL_PATTERN.test(error.message);
  return new AppError(
    isStorageFull ? 'storage-full' : defaultReason,
    error.message,
  );
}
