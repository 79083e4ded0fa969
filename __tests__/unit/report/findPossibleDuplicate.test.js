import {DAY_MS} from '@tidypin/domain';
import {DEMO_POSITION as position} from '../../../dev/seed/demoAccounts';
import {findPossibleDuplicate} from '../../../src/screens/report/findPossibleDuplicate';
import {createDocument} from '../../support/geoSearch/createDocument';

const now = Date.UTC(2027, 0, 10);
const draft = {position, categoryIds: ['plastic', 'glass'], now};

function createReport({meters = 9, ageMs = DAY_MS, ...overrides} = {}) {
  return {
    ...createDocument(`${meters}-meters`, position, meters),
    categoryIds: ['glass', 'plastic'],
    createdAt: new Date(now - ageMs).toISOString(),
    ...overrides,
  };
}

test('matches equal categories in any order, within 10 m and 24 hours', () => {
  expect(findPossibleDuplicate([createReport()], draft)).toMatchObject({
    id: '9-meters',
    distanceMeters: expect.closeTo(9),
  });
});

test('returns the nearest of several matches', () => {
  const reports = [createReport(), createReport({meters: 3})];

  expect(findPossibleDuplicate(reports, draft).id).toBe('3-meters');
});

test.each([
  ['11 m away', {meters: 11}],
  ['older than 24 hours', {ageMs: DAY_MS + 1}],
  ['with fewer categories', {categoryIds: ['glass']}],
  ['with more categories', {categoryIds: ['glass', 'plastic', 'metal']}],
])('ignores a report %s', (_, overrides) => {
  expect(findPossibleDuplicate([createReport(overrides)], draft)).toBeNull();
});
