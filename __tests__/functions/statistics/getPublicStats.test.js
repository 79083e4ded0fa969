import {readFileSync} from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv/dist/2020';
import {parse} from 'yaml';
import {resetEmulators} from '../../support/emulators';
import {fetchFunction} from '../../support/httpFunctions';
import {cleanReport, createReport} from '../../support/reports';
import {createUser} from '../../support/users';

const MAY = 'startDate=2024-05-01&endDate=2024-05-31';

const operation = parse(
  readFileSync(path.join(__dirname, '../../../docs/openapi.yaml'), 'utf8'),
).paths['/getPublicStats'].get;
const ajv = new Ajv({formats: {date: /^\d{4}-\d{2}-\d{2}$/}});

beforeAll(async () => {
  await resetEmulators();
  const user = await createUser();
  const report = await createReport(user, {
    categoryIds: ['plastic', 'glass'],
    now: new Date('2024-05-01T00:00:00Z'),
  });
  const now = new Date('2024-05-31T23:59:59Z');
  await cleanReport(user, report, {now: new Date('2024-05-02T10:00:00Z')});
  await createReport(user, {lat: 30, lon: -30, now});
  const removedReport = await createReport(user, {categoryIds: ['metal'], now});
  await user.call('removeReport', {reportId: removedReport.id});
  await createReport(user, {categoryIds: ['paper']});
});

function expectSchema({schema}, value) {
  ajv.validate(schema, value);
  expect(ajv.errors).toBeNull();
}

/** Returns the status and body, after checking the response against openapi.yaml. */
async function fetchStats(query, method = 'GET') {
  const response = await fetchFunction(`getPublicStats?${query}`, {
    method,
    headers: {Origin: 'https://city.example'},
  });
  const {headers = {}, content} = operation.responses[response.status];
  const [mediaType] = response.headers.get('Content-Type').split(';');
  const body = await (mediaType === 'text/csv'
    ? response.text()
    : response.json());

  expectSchema(content[mediaType], body);
  for (const [name, header] of Object.entries(headers)) {
    expectSchema(header, response.headers.get(name));
  }
  return {status: response.status, body};
}

test('lists a row per day, country and category, and counts a report once in the totals', async () => {
  const {body} = await fetchStats(MAY);

  expect(body.totals).toEqual({registeredCount: 2, cleanedCount: 1});
  expect(body.rows.map(Object.values)).toEqual([
    ['2024-05-01', 'FR', 'glass', 1, 0],
    ['2024-05-01', 'FR', 'plastic', 1, 0],
    ['2024-05-02', 'FR', 'glass', 0, 1],
    ['2024-05-02', 'FR', 'plastic', 0, 1],
    ['2024-05-31', null, 'plastic', 1, 0],
  ]);
});

test.each([
  ['countryCode=FR', 1, 1, 4],
  ['countryCode=unknown', 1, 0, 1],
  ['countryCode=JP', 0, 0, 0],
  ['categoryId=plastic', 2, 1, 3],
  ['countryCode=FR&categoryId=glass', 1, 1, 2],
])('filters by %s', async (filter, registeredCount, cleanedCount, rowCount) => {
  const {body} = await fetchStats(`${MAY}&${filter}`);

  expect(body.totals).toEqual({registeredCount, cleanedCount});
  expect(body.rows).toHaveLength(rowCount);
});

test('ends today by default', async () => {
  const {body} = await fetchStats('');

  expect(body.rows).toMatchObject([{categoryId: 'paper'}]);
});

test('spans 30 days by default', async () => {
  const {body} = await fetchStats('endDate=2024-05-31');

  expect(body.rows[0].date).toBe('2024-05-02');
});

test('accepts a range of 366 days', async () => {
  const {status} = await fetchStats('startDate=2024-01-01&endDate=2024-12-31');

  expect(status).toBe(200);
});

test('accepts the documented example of every parameter', async () => {
  const examples = operation.parameters.map(parameter => [
    parameter.name,
    parameter.example,
  ]);

  expect((await fetchStats(new URLSearchParams(examples))).status).toBe(200);
});

test('returns CSV with an empty field for an unknown country', async () => {
  const {body} = await fetchStats(`${MAY}&countryCode=unknown&format=csv`);

  expect(body.split('\r\n')).toEqual([
    'date,countryCode,categoryId,registeredCount,cleanedCount',
    '2024-05-31,,plastic,1,0',
    '',
  ]);
});

test.each([
  ['startDate=2024-02-30', 'startDate'],
  ['startDate=2024-05-02&endDate=2024-05-01', 'startDate'],
  ['startDate=2024-01-01&endDate=2025-01-01', 'startDate'],
  ['endDate=today', 'endDate'],
  ['endDate=0000-01-01', 'endDate'],
  ['countryCode=France', 'countryCode'],
  ['countryCode=FR&countryCode=DE', 'countryCode'],
  ['categoryId=unlisted', 'categoryId'],
  ['format=xml', 'format'],
  ['country=FR', 'country'],
])('answers %s with 400 naming %s', async (query, field) => {
  expect(await fetchStats(query)).toMatchObject({
    status: 400,
    body: {error: {field}},
  });
});

test.each(['POST', 'PUT', 'DELETE'])('answers %s with 405', async method => {
  expect((await fetchStats('', method)).status).toBe(405);
});
