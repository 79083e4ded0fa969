import {DAY_MS, getCompetitionDays, getDayId} from '@tidypin/domain';
import {createRefusal} from '../../core/refusal.js';

/** Points are assigned to a competition as they are earned, so no boundary moves in the past. */
function assertNotPast({field, dayId, storedTime, now}) {
  if (storedTime && new Date(storedTime) <= now) {
    throw createRefusal(
      'date-in-past',
      `${field} cannot change, because ${storedTime} has passed`,
      {field},
    );
  }
  if (dayId < getDayId(now)) {
    throw createRefusal('date-in-past', `${field} (${dayId}) has passed`, {
      field,
    });
  }
}

/**
 * Converts inclusive UTC days to `{startAt, endAt}`. `stored` is the serialised competition, or null
 * for a new one. A competition whose first day is today starts at `now`.
 */
export function resolveSchedule({startDate, endDate}, stored, now) {
  const storedDays = stored && getCompetitionDays(stored);
  const isStartChanged = startDate !== storedDays?.startDate;
  const isEndChanged = endDate !== storedDays?.endDate;
  if (isStartChanged) {
    assertNotPast({
      field: 'startDate',
      dayId: startDate,
      storedTime: stored?.startAt,
      now,
    });
  }
  if (isEndChanged) {
    assertNotPast({
      field: 'endDate',
      dayId: endDate,
      storedTime: stored?.endAt,
      now,
    });
  }
  return {
    startAt: new Date(
      isStartChanged ? Math.max(Date.parse(startDate), now) : stored.startAt,
    ),
    endAt: new Date(isEndChanged ? Date.parse(endDate) + DAY_MS : stored.endAt),
  };
}
