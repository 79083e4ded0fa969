export const PHOTO_LONG_SIDE_PIXELS = 1600;
export const PHOTO_QUALITY_PERCENT = 70;

export const MEDIA_ERROR_REASONS = {
  'photo-invalid': 'invalid-argument',
  'photo-too-large': 'invalid-argument',
  'photo-key-taken': 'already-exists',
  'photo-in-use': 'failed-precondition',
  'photo-expired': 'failed-precondition',
  'photo-not-owned': 'permission-denied',
  'upload-limit-reached': 'resource-exhausted',
};
