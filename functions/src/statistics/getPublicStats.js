import {DAY_MS, getDayId, UNKNOWN_COUNTRY_KEY} from '@tidypin/domain';
import {z} from 'zod';
import {defineHttpFunction} from '../core/defineHttpFunction.js';
import {createFieldRefusal} from '../core/refusal.js';
import {documentIdSchema, parseInput} from '../core/schemas.js';
import {readCategories} from '../reports/readCategories.js';
import {readPublicStats} from './readPublicStats.js';

const DEFAULT_RANGE_DAYS = 30;
const MAX_RANGE_DAYS = 366;
const CACHE_MAX_AGE_SECONDS = 300;
const CSV_COLUMNS = [
  'date',
  'countryCode',
  'categoryId',
  'registeredCount',
  'cleanedCount',
];

const dateSchema = z.iso
  .date('expected a date as YYYY-MM-DD')
  .refine(date => date >= '1970', 'expected a date from 1970 on');

const querySchema = z.strictObject({
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  countryCode: z
    .string()
    .refine(
      code => /^[A-Z]{2}$/.test(code) || code === UNKNOWN_COUNTRY_KEY,
      `expected an uppercase ISO 3166-1 alpha-2 code or "${UNKNOWN_COUNTRY_KEY}"`,
    )
    .optional(),
  categoryId: documentIdSchema.optional(),
  format: z.enum(['json', 'csv']).default('json'),
});

function resolveDateRange(query, now) {
  const endDate = query.endDate ?? getDayId(now);
  const startDate =
    query.startDate ??
    getDayId(Date.parse(endDate) - (DEFAULT_RANGE_DAYS - 1) * DAY_MS);
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  if (dayCount < 1) {
    throw createFieldRefusal(
      'startDate',
      `${startDate} is after endDate (${endDate})`,
    );
  }
  if (dayCount > MAX_RANGE_DAYS) {
    throw createFieldRefusal(
      'startDate',
      `the range to endDate (${dayCount} days) exceeds ${MAX_RANGE_DAYS} days`,
    );
  }
  return {startDate, endDate};
}

// Every value is a date, a code, a validated id or a number, so none needs quoting.
function formatCsv(rows) {
  return [CSV_COLUMNS, ...rows.map(row => CSV_COLUMNS.map(name => row[name]))]
    .map(values => `${values.join(',')}\r\n`)
    .join('');
}

async function sendPublicStats(request, response) {
  const {format, ...query} = parseInput(querySchema, request.query);
  const dateRange = resolveDateRange(query, new Date());
  if (query.categoryId) {
    await readCategories([query.categoryId], 'categoryId');
  }
  const stats = await readPublicStats({...query, ...dateRange});

  response.set('Cache-Control', `public, max-age=${CACHE_MAX_AGE_SECONDS}`);
  if (format === 'csv') {
    response.type('text/csv').send(formatCsv(stats.rows));
  } else {
    response.json(stats);
  }
}

export const getPublicStats = defineHttpFunction({
  options: {memory: '1GiB'},
  handlers: {GET: sendPublicStats},
});
