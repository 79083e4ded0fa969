import {isDeepStrictEqual} from 'node:util';
import {MAX_CATEGORY_COUNT} from '@tidypin/domain';
import {z} from 'zod';
import {firestore} from '../../core/firebase.js';
import {createFieldRefusal} from '../../core/refusal.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';

const schema = z.strictObject({
  categoryIds: z.array(documentIdSchema).min(1).max(MAX_CATEGORY_COUNT),
});

/** Categories that categoryIds omits, such as archived ones, follow in their previous order. */
async function handleReorderCategories({input, logAction}) {
  const collection = firestore.collection('categories');
  await runTransaction(async transaction => {
    const {docs} = await transaction.get(collection.orderBy('order'));
    const storedIds = docs.map(document => document.id);
    const unknownId = input.categoryIds.find(id => !storedIds.includes(id));
    if (unknownId) {
      throw createFieldRefusal(
        'categoryIds',
        `categories/${unknownId} does not exist`,
      );
    }
    const orderedIds = [...new Set([...input.categoryIds, ...storedIds])];
    if (isDeepStrictEqual(orderedIds, storedIds)) {
      return;
    }
    for (const [index, id] of orderedIds.entries()) {
      transaction.update(collection.doc(id), {order: index + 1});
    }
    logAction(transaction, {action: 'categoriesReordered'});
  });
}

export const reorderCategories = defineAdminCallable({
  schema,
  handler: handleReorderCategories,
});
