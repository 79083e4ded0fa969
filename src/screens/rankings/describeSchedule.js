import {DAY_MS, getCompetitionStatus} from '@tidypin/domain';

/** Words the time until the competition starts or ends. A part of a day counts as a day. */
export function describeSchedule(t, competition, now) {
  const countDaysUntil = date => Math.ceil((new Date(date) - now) / DAY_MS);

  switch (getCompetitionStatus(competition, now)) {
    case 'upcoming':
      return t('rankings.startsIn', {
        count: countDaysUntil(competition.startAt),
      });
    case 'active':
      return t('rankings.daysLeft', {count: countDaysUntil(competition.endAt)});
    default:
      return t('rankings.ended');
  }
}
