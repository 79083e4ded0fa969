import {z} from 'zod';
import {documentIdSchema} from '../core/schemas.js';

/** Returns the schema of a report, message or user target plus the fields of getFields(targetType). */
export function createTargetSchema(getFields = () => ({})) {
  function createVariant(targetType, idFields) {
    return z.strictObject({
      targetType: z.literal(targetType),
      targetId: documentIdSchema,
      ...idFields,
      ...getFields(targetType),
    });
  }

  return z.discriminatedUnion('targetType', [
    createVariant('report'),
    createVariant('message', {conversationId: documentIdSchema}),
    createVariant('user'),
  ]);
}
