import {DAY_MS} from '@tidypin/domain';
import {waitUntil} from './waitUntil';

// The longest test that depends on the day takes about 30 s.
const MARGIN_MS = 90_000;

/**
 * Resolves at once, except within MARGIN_MS of UTC midnight, when it waits for the next day.
 * Quotas, competition dates and monthly rankings change at midnight on the emulators' clock,
 * which a test cannot set.
 */
export function waitForStableDay() {
  return waitUntil(
    () => DAY_MS - (Date.now() % DAY_MS) > MARGIN_MS,
    MARGIN_MS + 5000,
  );
}
