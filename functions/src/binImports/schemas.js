import {z} from 'zod';
import {documentIdSchema} from '../core/schemas.js';

// The limit that firestore.rules sets for a bin.
const MAX_CATEGORY_COUNT = 30;

export const categoryIdsSchema = z
  .array(documentIdSchema)
  .max(MAX_CATEGORY_COUNT)
  .transform(categoryIds => [...new Set(categoryIds)]);
