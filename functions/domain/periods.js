export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const ALL_TIME_PERIOD_ID = 'allTime';

/** Returns the UTC day as YYYY-MM-DD. */
export function getDayId(date) {
  return new Date(date).toISOString().slice(0, 10);
}

/** Returns the UTC month as YYYY-MM. */
export function getMonthId(date) {
  return getDayId(date).slice(0, 7);
}

export function getMonthPeriodId(date) {
  return `month-${getMonthId(date)}`;
}

export function getCompetitionPeriodId(competitionId) {
  return `competition-${competitionId}`;
}

/** A competition covers [startAt, endAt). Each value is a Date or an ISO 8601 string. */
export function getCompetitionStatus({startAt, endAt}, now) {
  if (new Date(now) < new Date(startAt)) {
    return 'upcoming';
  }
  return new Date(now) < new Date(endAt) ? 'active' : 'ended';
}
