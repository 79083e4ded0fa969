import {MAX_CATEGORY_COUNT} from '@tidypin/domain';
import {z} from 'zod';
import {documentIdSchema} from '../core/schemas.js';

export const categoryIdsSchema = z
  .array(documentIdSchema)
  .max(MAX_CATEGORY_COUNT)
  .transform(categoryIds => [...new Set(categoryIds)]);
