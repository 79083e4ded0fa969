import {createI18n} from '../../../src/i18n/createI18n';
import {describeSchedule} from '../../../src/screens/rankings/describeSchedule';

const COMPETITION = {
  startAt: '2027-03-01T00:00:00Z',
  endAt: '2027-03-13T00:00:00Z',
};

test.each([
  ['2027-02-26T09:00:00Z', 'Starts in 3 days'],
  ['2027-03-01T00:00:00Z', '12 days left'],
  ['2027-03-12T23:59:59Z', '1 day left'],
  ['2027-03-13T00:00:00Z', 'Ended'],
])('at %s reads "%s"', (now, expected) => {
  const {t} = createI18n('en');

  expect(describeSchedule(t, COMPETITION, Date.parse(now))).toBe(expected);
});
