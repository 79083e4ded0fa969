export const MAX_FLAGS_PER_DAY = 30;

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

export const ADMIN_ERROR_REASONS = {
  'flag-limit-reached': 'resource-exhausted',
};
