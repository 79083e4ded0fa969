import {
  CATEGORY_ICONS,
  createCategoryKey,
  LANGUAGES,
  MAX_CATEGORY_COUNT,
  MAX_CATEGORY_LABEL_LENGTH,
} from '@tidypin/domain';
import {z} from 'zod';
import {firestore} from '../../core/firebase.js';
import {readExistingDocument} from '../../core/readExistingDocument.js';
import {createFieldRefusal, createRefusal} from '../../core/refusal.js';
import {runTransaction} from '../../core/runTransaction.js';
import {documentIdSchema} from '../../core/schemas.js';
import {defineAdminCallable} from '../defineAdminCallable.js';
import {hasFields} from '../hasFields.js';

const schema = z.strictObject({
  categoryId: documentIdSchema.optional(),
  labels: z.record(
    z.enum(LANGUAGES),
    z.string().trim().min(1).max(MAX_CATEGORY_LABEL_LENGTH),
  ),
  color: z.string().regex(/^#[0-9A-F]{6}$/i),
  icon: z.enum(CATEGORY_ICONS),
  hazardous: z.boolean(),
});

async function createCategory(transaction, {fields, logAction}) {
  const key = createCategoryKey(fields.labels.en);
  if (!key) {
    throw createFieldRefusal('labels', 'no key can be derived from labels.en');
  }
  const {docs} = await transaction.get(firestore.collection('categories'));
  const existingCategory = docs.find(document => document.id === key);
  if (existingCategory) {
    const isReplay =
      hasFields(existingCategory, fields) &&
      !existingCategory.get('isArchived');
    if (isReplay) {
      return;
    }
    throw createRefusal('category-exists', `categories/${key} already exists`);
  }
  if (docs.length >= MAX_CATEGORY_COUNT) {
    throw createRefusal(
      'category-limit-reached',
      `The limit of ${MAX_CATEGORY_COUNT} categories is reached`,
      {max: MAX_CATEGORY_COUNT},
    );
  }
  transaction.create(firestore.doc(`categories/${key}`), {
    ...fields,
    key,
    order: Math.max(0, ...docs.map(document => document.get('order'))) + 1,
    isArchived: false,
  });
  logAction(transaction, {
    action: 'categoryCreated',
    targetId: key,
  });
}

async function updateCategory(transaction, {categoryId, fields, logAction}) {
  const category = await readExistingDocument(
    transaction,
    `categories/${categoryId}`,
  );
  if (hasFields(category, fields)) {
    return;
  }
  transaction.update(category.ref, fields);
  logAction(transaction, {action: 'categoryUpdated', targetId: categoryId});
}

async function handleSaveCategory({input, logAction}) {
  const {categoryId, ...fields} = input;
  await runTransaction(transaction =>
    categoryId
      ? updateCategory(transaction, {categoryId, fields, logAction})
      : createCategory(transaction, {fields, logAction}),
  );
}

export const saveCategory = defineAdminCallable({
  schema,
  handler: handleSaveCategory,
});
