import {z} from 'zod';
import {firestore} from '../../core/firebase.js';
import {readExistingDocument} from '../../core/readExistingDocument.js';
import {createRefusal} from '../../core/refusal.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';

const schema = z.strictObject({
  categoryId: documentIdSchema,
  isArchived: z.boolean(),
});

/** A report needs a category, so one must stay selectable. */
async function assertAnotherCategory(transaction, categoryId) {
  const {size} = await transaction.get(
    firestore
      .collection('categories')
      .where('isArchived', '==', false)
      .limit(2),
  );
  if (size < 2) {
    throw createRefusal(
      'last-category',
      `categories/${categoryId} is the last active category`,
    );
  }
}

async function handleSetCategoryArchived({input, logAction}) {
  const {categoryId, isArchived} = input;
  await runTransaction(async transaction => {
    const category = await readExistingDocument(
      transaction,
      `categories/${categoryId}`,
    );
    if (category.get('isArchived') === isArchived) {
      return;
    }
    if (isArchived) {
      await assertAnotherCategory(transaction, categoryId);
    }
    transaction.update(category.ref, {isArchived});
    logAction(transaction, {
      action: isArchived ? 'categoryArchived' : 'categoryRestored',
      targetId: categoryId,
    });
  });
}

export const setCategoryArchived = defineAdminCallable({
  schema,
  handler: handleSetCategoryArchived,
});
