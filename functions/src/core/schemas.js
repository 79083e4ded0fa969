import {z} from 'zod';
import {createFieldRefusal} from './refusal.js';

/** A single path segment; a slash would address another document. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const timestampSchema = z.iso
  .datetime({offset: true})
  .transform(text => new Date(text));

/** Returns the parsed input, or throws `invalid-argument` naming the first invalid field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw createFieldRefusal(
    issue.path[0] ?? issue.keys?.[0] ?? 'data',
    issue.message,
  );
}
