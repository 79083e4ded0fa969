import {suggestCategoryIds} from '../../../functions/src/binImports/mapping/suggestCategoryIds';
import {DEFAULT_CATEGORIES} from '../../../functions/src/categories/defaultCategories';

const categories = DEFAULT_CATEGORIES.map(category => ({
  ...category,
  id: category.key,
}));

test.each([
  ['Plastics', ['plastic']],
  ['Packaging', ['plastic', 'metal']],
  ['Bottle Bank - Mixed', ['glass']],
  ['废玻璃回收', ['glass']],
  ['Bioabfälle', ['organic']],
  ['Biohazard', ['hazardous']],
  ['Biomedical waste', []],
  ['Verkauf Chipkarte Bio Klappe', []],
  ['Douglas Street', []],
])('suggests for %j the categories %j', (cell, expected) => {
  expect(suggestCategoryIds(cell, categories)).toEqual(expected);
});
