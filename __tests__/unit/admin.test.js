import {
  ABUSE_REASONS,
  CATEGORY_ICONS,
  createCategoryKey,
  getCompetitionDays,
} from '@tidypin/domain';
import {DEFAULT_CATEGORIES} from '../../functions/src/categories/defaultCategories';
import strings from '../../src/i18n/locales/en/admin.json';
import {categoryPalette} from '../../src/theme/colors';

test.each([
  ['Fishing gear', 'fishing-gear'],
  [' Café cups & lids! ', 'cafe-cups-lids'],
  ['玻璃', null],
  ['Constructor', null],
])('the category key of "%s" is %s', (label, expectedKey) => {
  expect(createCategoryKey(label)).toBe(expectedKey);
});

test('a competition that ends at midnight has the day before as its last', () => {
  expect(
    getCompetitionDays({
      startAt: '2027-02-01T09:30:00Z',
      endAt: '2027-03-01T00:00:00Z',
    }),
  ).toEqual({
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });
});

test.each(DEFAULT_CATEGORIES)(
  'the editor offers the colour and icon of $key',
  ({color, icon}) => {
    expect(Object.values(categoryPalette)).toContain(color);
    expect(CATEGORY_ICONS).toContain(icon);
  },
);

test.each([
  ['abuse reason', Object.values(ABUSE_REASONS).flat(), strings.reasons],
  ['category icon', CATEGORY_ICONS, strings.categories.icons],
  ['category colour', Object.keys(categoryPalette), strings.categories.colors],
])('each %s has a label', (_, codes, labels) => {
  expect(new Set(Object.keys(labels))).toEqual(new Set(codes));
});
