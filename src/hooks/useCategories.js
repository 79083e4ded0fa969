import {compareCategoryPriority} from '@tidypin/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectCategories} from '../store/categoriesSlice';
import {colors} from '../theme';

/** Returns the categories, each with a `label` in the current language. */
export function useCategories() {
  const {t, i18n} = useTranslation();
  const storedCategories = useSelector(selectCategories);

  return useMemo(() => {
    const categories = storedCategories.map(category => ({
      ...category,
      label: category.labels[i18n.language],
    }));

    // A report can arrive before the listener delivers its new category.
    const getCategory = id =>
      categories.find(category => category.id === id) ?? {
        id,
        label: t('common.unknown'),
        color: colors.textMuted,
        icon: 'help',
        order: Number.MAX_SAFE_INTEGER,
        hazardous: false,
      };

    return {
      categories,
      activeCategories: categories.filter(category => !category.isArchived),
      getCategory,
      /** The first of the result is the primary category. */
      getCategories: ids => ids.map(getCategory).sort(compareCategoryPriority),
    };
  }, [storedCategories, t, i18n.language]);
}
