import {DAY_MS, MINUTE_MS} from '@tidypin/domain';

const BACKOFF_DELAYS_MS = [1, 5, 30, 30].map(minutes => minutes * MINUTE_MS);

const QUOTA_REASONS = ['daily-limit-reached', 'upload-limit-reached'];

// Without it, a phone whose clock is ahead would ask before the server's midnight and lose a day.
export const MAX_RETRY_DELAY_MS = 180 * MINUTE_MS;

export function isQuotaError(error) {
  return QUOTA_REASONS.includes(error.reason);
}

function getBackoffChanges(item, error, now) {
  const delayMs = BACKOFF_DELAYS_MS[item.attemptCount];
  const attemptCount = item.attemptCount + 1;
  return error.isTransient && delayMs
    ? {error, attemptCount, nextAttemptAt: now + delayMs}
    : {error, attemptCount, isFailed: true};
}

/** Returns the changes to `item` after a stage failed with the classified `error` at `now` (epoch ms). */
export function getFailureChanges(item, error, now) {
  if (isQuotaError(error)) {
    const untilNextDayMs = DAY_MS - (now % DAY_MS);
    return {
      error,
      nextAttemptAt: now + Math.min(untilNextDayMs, MAX_RETRY_DELAY_MS),
    };
  }
  if (error.reason === 'photo-expired') {
    // The photos are uploaded again at once; only a second expiry in a row counts as an attempt.
    const isRepeated = item.error?.reason === error.reason;
    return {
      ...(isRepeated ? getBackoffChanges(item, error, now) : {error}),
      urlsByFileName: {},
    };
  }
  return getBackoffChanges(item, error, now);
}
