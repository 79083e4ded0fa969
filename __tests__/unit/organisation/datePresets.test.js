import {getPresetDateRange} from '../../../src/screens/organisation/territory/datePresets';

test.each([
  ['last7Days', '2026-12-28', '2027-01-03'],
  ['last30Days', '2026-12-05', '2027-01-03'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['last12Months', '2026-01-04', '2027-01-03'],
])('%s runs from %s to %s on 3 January 2027', (name, startDate, endDate) => {
  const now = new Date('2027-01-03T23:30:00Z');

  expect(getPresetDateRange(name, now)).toEqual({startDate, endDate});
});
