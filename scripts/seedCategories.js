import {seedCategories} from '../functions/src/categories/seedCategories';
import {runOperatorScript} from './runOperatorScript';

runOperatorScript(async () => {
  const createdIds = await seedCategories();
  console.log(
    createdIds.length > 0
      ? `Created categories: ${createdIds.join(', ')}`
      : 'Every default category already exists',
  );
});
