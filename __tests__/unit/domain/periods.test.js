import {getCompetitionStatus, getMonthPeriodId} from '@tidypin/domain';

const COMPETITION = {
  startAt: '2026-05-01T00:00:00Z',
  endAt: '2026-06-01T00:00:00Z',
};

test('takes the month in UTC', () => {
  expect(getMonthPeriodId('2026-05-01T01:00:00+02:00')).toBe('month-2026-04');
});

test.each([
  ['2026-04-30T23:59:59.999Z', 'upcoming'],
  [COMPETITION.startAt, 'active'],
  [COMPETITION.endAt, 'ended'],
])('at %s a competition in May is %s', (now, expectedStatus) => {
  expect(getCompetitionStatus(COMPETITION, now)).toBe(expectedStatus);
});
