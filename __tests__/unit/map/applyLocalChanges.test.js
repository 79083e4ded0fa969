import {DEMO_POSITION as center} from '../../../dev/seed/demoAccounts';
import {applyLocalChanges} from '../../../src/utils/geoSearch/applyLocalChanges';
import {createDocument} from '../../support/geoSearch/createDocument';

const REQUESTED_AT = 1000;
const search = {center, radiusMeters: 1000, categoryIds: ['glass']};

const createReport = overrides => ({
  ...createDocument('own', center),
  categoryIds: ['plastic', 'glass'],
  acceptedAt: null,
  ...overrides,
});

function getIds(storedReports, changes) {
  return applyLocalChanges(
    storedReports,
    {reports: [], closedReportIds: [], ...changes},
    {search, requestedAt: REQUESTED_AT},
  ).map(({id}) => id);
}

test.each([
  ['is queued', {}],
  ['was accepted after the request', {acceptedAt: REQUESTED_AT + 1}],
])('adds an own report that %s', (_, overrides) => {
  expect(getIds([], {reports: [createReport(overrides)]})).toEqual(['own']);
});

test.each([
  ['the server no longer lists', {acceptedAt: REQUESTED_AT - 1}],
  ['is outside the radius', createDocument('own', center, 1100)],
  ['the filter excludes', {categoryIds: ['paper']}],
])('leaves out an own report that %s', (_, overrides) => {
  expect(getIds([], {reports: [createReport(overrides)]})).toEqual([]);
});

test('lists a report once when its response was lost', () => {
  expect(getIds([createReport()], {reports: [createReport()]})).toEqual([
    'own',
  ]);
});

test('drops stored and queued reports that the user closed', () => {
  const changes = {reports: [createReport()], closedReportIds: ['own', 'old']};

  expect(getIds([createReport({id: 'old'})], changes)).toEqual([]);
});
