export const LANGUAGES = ['en', 'fr', 'es', 'de', 'it', 'pt', 'ar', 'zh'];

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MIN_PASSWORD_LENGTH = 8;

export const DEFAULT_SETTINGS = {
  notifications: {
    message: true,
    reportCleaned: true,
    territoryReport: true,
    moderation: true,
  },
};

/** Lowercases text and strips diacritics, so that "tomas" matches "Tomás". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u064b-\u0655]/g, '')
    .toLowerCase()
    .trim();
}
