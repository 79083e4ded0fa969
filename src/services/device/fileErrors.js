import {AppError} from '../../utils/errors';

// NSFileWriteOutOfSpaceError and ENOSPC. iOS localises the message; Android sets no code.
const IOS_STORAGE_FULL_CODES = [
  'ENSCOCOAERRORDOMAIN640',
  'ENSPOSIXERRORDOMAIN28',
];
const ANDROID_STORAGE_FULL_PATTERN = /ENOSPC|No space left/;

/** Converts a native I/O error to an AppError with reason `storage-full` or defaultReason. */
export function createFileError(error, defaultReason) {
  const isStorageFull =
    IOS_STORAGE_FULL_CODES.includes(error.code) ||
    ANDROID_STORAGE_FULL_PATTERN.test(error.message);
  return new AppError(
    isStorageFull ? 'storage-full' : defaultReason,
    error.message,
  );
}
