import {ADMIN_ERROR_REASONS} from './admin.js';
import {BIN_IMPORT_ERROR_REASONS} from './binImports.js';
import {MEDIA_ERROR_REASONS} from './media.js';
import {ORGANISATION_ERROR_REASONS} from './organisations.js';
import {REPORT_ERROR_REASONS} from './reports.js';

/** Maps each stable `details.reason` of a refusal to its HttpsError code. */
export const ERROR_REASONS = {
  'invalid-argument': 'invalid-argument',
  'not-found': 'not-found',
  unauthenticated: 'unauthenticated',
  'permission-denied': 'permission-denied',
  'profile-missing': 'permission-denied',
  'account-deleted': 'permission-denied',
  'account-suspended': 'permission-denied',
  'admin-required': 'permission-denied',
  'last-admin': 'failed-precondition',
  ...ADMIN_ERROR_REASONS,
  ...BIN_IMPORT_ERROR_REASONS,
  ...MEDIA_ERROR_REASONS,
  ...ORGANISATION_ERROR_REASONS,
  ...REPORT_ERROR_REASONS,
};
