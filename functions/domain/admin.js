import {getDayId} from './periods.js';
import {normalizeSearchText} from './users.js';

export const MAX_FLAGS_PER_DAY = 30;
export const MAX_STATUS_REASON_LENGTH = 300;
// A category filter is an array-contains-any query, which takes at most 30 values.
export const MAX_CATEGORY_COUNT = 30;
export const MAX_CATEGORY_LABEL_LENGTH = 24;
export const MAX_COMPETITION_TITLE_LENGTH = 60;
export const MAX_COMPETITION_RULES_LENGTH = 2000;
export const MAX_COMPETITION_PRIZES_LENGTH = 500;
export const MAX_SPONSOR_NAME_LENGTH = 60;
export const MAX_SPONSOR_COUNT = 8;
export const MAX_USER_SEARCH_LENGTH = 254;

export const CATEGORY_ICONS = [
  'bottle-soda-classic',
  'bottle-wine',
  'cylinder',
  'newspaper-variant',
  'food-apple',
  'power-plug',
  'sofa',
  'biohazard',
  'smoking',
  'tshirt-crew',
  'tire',
  'battery-alert',
  'needle',
  'package-variant',
  'cup',
  'wall',
  'hook',
  'trash-can',
];

const CONDUCT_REASONS = ['offensive', 'spam', 'personalInformation'];

/** The reasons for a flag or a moderation action, by targetType. */
export const ABUSE_REASONS = {
  report: [
    'notLitter',
    'offensive',
    'personalInformation',
    'noLongerThere',
    'notCleaned',
  ],
  message: CONDUCT_REASONS,
  user: CONDUCT_REASONS,
};

/** The actions of moderateTarget, by targetType. The author of a user target is that user. */
export const MODERATION_ACTIONS = {
  report: ['removeContent', 'suspendAuthor', 'suspendCleaner'],
  message: ['removeContent', 'suspendAuthor'],
  user: ['suspendAuthor'],
};

const ORGANISATION_TRANSITIONS = {
  pending: ['verified', 'rejected'],
  verified: ['revoked'],
  rejected: [],
  revoked: ['verified'],
};

export const ADMIN_ERROR_REASONS = {
  'flag-limit-reached': 'resource-exhausted',
  'status-changed': 'failed-precondition',
  'user-suspended': 'failed-precondition',
  'category-exists': 'already-exists',
  'category-limit-reached': 'failed-precondition',
  'last-category': 'failed-precondition',
  'date-in-past': 'failed-precondition',
  'competition-overlap': 'failed-precondition',
  'competition-started': 'failed-precondition',
  'sponsor-limit-reached': 'failed-precondition',
};

/** Returns the statuses that an admin can give an organisation. One without members stays revoked. */
export function getNextStatuses({status, applicantId}) {
  return applicantId ? ORGANISATION_TRANSITIONS[status] : [];
}

/**
 * Returns a new category's id, which exports and the public API show, or null if englishLabel gives
 * none. Counters use the id as an object key, so "constructor" is not one.
 */
export function createCategoryKey(englishLabel) {
  const key = normalizeSearchText(englishLabel)
    .match(/[a-z0-9]+/g)
    ?.join('-');
  return key && !(key in Object.prototype) ? key : null;
}

/** Returns the first and last UTC day of a competition as YYYY-MM-DD; endAt is exclusive. */
export function getCompetitionDays({startAt, endAt}) {
  return {startDate: getDayId(startAt), endDate: getDayId(new Date(endAt) - 1)};
}
