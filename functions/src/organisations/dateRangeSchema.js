import {z} from 'zod';

// Firestore refuses timestamps outside the years 1 to 9999, and a query adds a day to endDate.
const dateSchema = z.iso
  .date()
  .refine(
    date => date >= '1970-01-01' && date < '9999-01-01',
    'expected a year from 1970 to 9998',
  );

/** Inclusive UTC days. */
export const dateRangeSchema = z
  .strictObject({startDate: dateSchema, endDate: dateSchema})
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    message: 'expected a date on or after startDate',
  });
