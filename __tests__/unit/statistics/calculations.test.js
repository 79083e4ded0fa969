import {formatShare} from '../../../src/screens/statistics/formatShare';
import {getCategorySlices} from '../../../src/screens/statistics/getCategorySlices';
import {rankCountries} from '../../../src/screens/statistics/rankCountries';
import {getRecentMonthIds} from '../../../src/services/firebase/statistics';

describe('getRecentMonthIds', () => {
  test('returns 12 distinct months from the last day of a long month', () => {
    const monthIds = getRecentMonthIds(new Date('2027-03-31T12:00:00Z'));

    expect(new Set(monthIds).size).toBe(12);
    expect([monthIds[0], monthIds[11]]).toEqual(['2026-04', '2027-03']);
  });

  test('uses the UTC month', () => {
    const monthIds = getRecentMonthIds(new Date('2027-01-01T00:30:00+01:00'));

    expect(monthIds.at(-1)).toBe('2026-12');
  });
});

describe('rankCountries', () => {
  const rankCounts = cleanedCounts =>
    rankCountries(
      Object.entries(cleanedCounts).map(([key, cleanedCount]) => ({
        key,
        cleanedCount,
      })),
    ).map(({rank, countryCode}) => `${rank} ${countryCode}`);

  test('gives equal counts the same rank', () => {
    expect(rankCounts({MA: 1, FR: 5, DE: 5, BR: 9})).toEqual([
      '1 BR',
      '2 DE',
      '2 FR',
      '4 MA',
    ]);
  });

  test('ranks neither the unknown country nor one without cleanups', () => {
    expect(rankCounts({unknown: 9, FR: 1, DE: 0})).toEqual(['1 FR']);
  });
});

describe('getCategorySlices', () => {
  test('returns the non-empty categories, largest first', () => {
    const slices = getCategorySlices(
      [
        {key: 'glass', registeredCount: 1},
        {key: 'metal', registeredCount: 0},
        {key: 'paper', registeredCount: 3},
      ],
      id => ({id}),
    );

    expect(slices).toEqual([
      {id: 'paper', count: 3, fraction: 0.75},
      {id: 'glass', count: 1, fraction: 0.25},
    ]);
  });
});

describe('formatShare', () => {
  const {format} = new Intl.NumberFormat('en', {style: 'percent'});

  test.each([
    [0, '0%'],
    [0.001, '<1%'],
    [0.66, '66%'],
    [0.999, '>99%'],
    [1, '100%'],
  ])('writes %d as %s', (fraction, expected) => {
    expect(formatShare(fraction, format)).toBe(expected);
  });
});
