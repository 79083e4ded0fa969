export const PHOTO_LONG_SIDE_PIXELS = 1600;
export const PHOTO_QUALITY_PERCENT = 70;
export const MAX_UPLOAD_BYTES = 8 * 1024 * 1024;
export const MAX_UPLOADS_PER_DAY = 300;

export const MEDIA_ERROR_REASONS = {
  'photo-invalid': 'invalid-argument',
  'photo-too-large': 'invalid-argument',
  'photo-key-taken': 'already-exists',
  'photo-in-use': 'failed-precondition',
  'photo-expired': 'failed-precondition',
  'photo-not-owned': 'permission-denied',
  'upload-limit-reached': 'resource-exhausted',
};

const MEDIA_KEY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.jpg$/;
const MEDIA_URL_PATTERN = /^https?:\/\/[^?#]+\/serveMedia\/([^/]+)$/;

/** A media key is `<lowercase uuid>.jpg`. */
export function isMediaKey(text) {
  return MEDIA_KEY_PATTERN.test(text);
}

/** Returns the key of a serveMedia URL, or null for a URL of any other store. */
export function getMediaKey(url) {
  const [, key = ''] = MEDIA_URL_PATTERN.exec(url) ?? [];
  return isMediaKey(key) ? key : null;
}

/** A URL outside serveMedia is its own thumbnail. */
export function getThumbnailUrl(url) {
  return getMediaKey(url) ? `${url}?size=thumbnail` : url;
}
