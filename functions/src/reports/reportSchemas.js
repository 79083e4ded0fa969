import {MAX_COMMENT_LENGTH} from '@tidypin/domain';
import {z} from 'zod';

/** A blank comment is stored as null. */
export const commentSchema = z
  .string()
  .trim()
  .max(MAX_COMMENT_LENGTH)
  .transform(text => text || null)
  .nullable();
