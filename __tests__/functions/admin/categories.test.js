import {MAX_CATEGORY_COUNT} from '@tidypin/domain';
import {firestore} from '../../../functions/src/core/firebase';
import {
  createCategoryInput,
  readAuditActions,
  readAuditLog,
} from '../../support/admin';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../../support/emulators';
import {createReport} from '../../support/reports';
import {createAdmin} from '../../support/users';

let admin;

beforeEach(async () => {
  await resetEmulators();
  admin = await createAdmin();
});

function saveCategory(overrides) {
  return admin.call('saveCategory', createCategoryInput(overrides));
}

function setArchived(categoryId, isArchived) {
  return admin.call('setCategoryArchived', {categoryId, isArchived});
}

test('appends a category whose key derives from its English label', async () => {
  await saveCategory();

  expect(await readDocument('categories/fishing-gear')).toEqual({
    ...createCategoryInput(),
    key: 'fishing-gear',
    order: 9,
    isArchived: false,
  });
});

test('logs a replayed creation once', async () => {
  await saveCategory();
  await saveCategory();

  expect(await readAuditLog()).toMatchObject([
    {action: 'categoryCreated', adminId: admin.id, targetId: 'fishing-gear'},
  ]);
});

test('refuses a new category with the key of another', async () => {
  await expect(saveCategory({label: 'GLASS'})).rejects.toMatchObject({
    details: {reason: 'category-exists'},
  });
});

test('refuses a category above the limit', async () => {
  const batch = firestore.batch();
  for (let order = 9; order <= MAX_CATEGORY_COUNT; order++) {
    batch.create(firestore.doc(`categories/extra-${order}`), {order});
  }
  await batch.commit();

  await expect(saveCategory()).rejects.toMatchObject({
    details: {reason: 'category-limit-reached'},
  });
});

test('keeps the key and order of an edited category', async () => {
  await saveCategory({categoryId: 'glass', label: 'Bottles'});

  expect(await readDocument('categories/glass')).toMatchObject({
    key: 'glass',
    order: 2,
    labels: {en: 'Bottles'},
  });
  expect(await readAuditActions()).toEqual(['categoryUpdated']);
});

test('logs a replayed edit once', async () => {
  await saveCategory({categoryId: 'glass'});
  await saveCategory({categoryId: 'glass'});

  expect(await readAuditActions()).toEqual(['categoryUpdated']);
});

test('doubles the points of new reports once a category is hazardous', async () => {
  await saveCategory({categoryId: 'glass', hazardous: true});

  const report = await createReport(admin, {categoryIds: ['glass']});

  expect(report.awardedPoints).toBe(2);
});

test('accepts a queued report whose category was archived', async () => {
  await setArchived('glass', true);

  const report = await createReport(admin, {categoryIds: ['glass']});

  expect(await readDocument('categories/glass')).toMatchObject({
    isArchived: true,
  });
  expect(report.awardedPoints).toBe(1);
});

test('restores an archived category', async () => {
  await setArchived('glass', true);
  await setArchived('glass', false);

  expect(await readDocument('categories/glass')).toMatchObject({
    isArchived: false,
  });
  expect(await readAuditActions()).toEqual([
    'categoryArchived',
    'categoryRestored',
  ]);
});

test('refuses to archive the last active category', async () => {
  const [lastCategory, ...otherCategories] = await readCollection('categories');
  for (const {id} of otherCategories) {
    await setArchived(id, true);
  }

  await expect(setArchived(lastCategory.id, true)).rejects.toMatchObject({
    details: {reason: 'last-category'},
  });
});

test('orders the listed categories first and the rest as before', async () => {
  await admin.call('reorderCategories', {categoryIds: ['bulky', 'glass']});

  const categories = await readCollection('categories');
  expect(
    categories
      .sort((first, second) => first.order - second.order)
      .map(({id}) => id),
  ).toEqual([
    'bulky',
    'glass',
    'plastic',
    'metal',
    'paper',
    'organic',
    'electronic',
    'hazardous',
  ]);
  expect(await readAuditActions()).toEqual(['categoriesReordered']);
});

test('does not log an unchanged order', async () => {
  await admin.call('reorderCategories', {categoryIds: ['plastic', 'glass']});

  expect(await readAuditActions()).toEqual([]);
});
