import {compareCategoryPriority} from '@tidypin/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useCategories} from '../../hooks/useCategories';
import {useFormatters} from '../../hooks/useFormatters';

/** A queued item's own section may lie beyond the loaded pages, and a failed one needs attention. */
function isPinned({queueItem}, sortKey) {
  return queueItem !== null && (sortKey !== 'date' || queueItem.isFailed);
}

/** Sorts `entries` by sortKey and returns the list's rows: `{id, title}` headings and `{id, entry, hasDayHeading}` cards. */
export function useSectionRows(entries, sortKey) {
  const {t} = useTranslation();
  const {getCategories} = useCategories();
  const {formatDay} = useFormatters();

  return useMemo(() => {
    const getCategory = entry => getCategories(entry.report.categoryIds)[0];
    const {compareSections, getTitle} = {
      date: {
        compareSections: () => 0,
        getTitle: entry => formatDay(entry.activityAt),
      },
      category: {
        compareSections: (first, second) =>
          compareCategoryPriority(getCategory(first), getCategory(second)),
        getTitle: entry => getCategory(entry).label,
      },
      status: {
        compareSections: (first, second) =>
          (first.status === 'cleaned') - (second.status === 'cleaned'),
        getTitle: entry => t(`common.status.${entry.status}`),
      },
    }[sortKey];

    const sortedEntries = [...(entries ?? [])].sort(
      (first, second) =>
        isPinned(second, sortKey) - isPinned(first, sortKey) ||
        compareSections(first, second) ||
        Date.parse(second.activityAt) - Date.parse(first.activityAt),
    );

    const rows = [];
    let previousTitle = null;
    for (const entry of sortedEntries) {
      const isEntryPinned = isPinned(entry, sortKey);
      const title = isEntryPinned
        ? t('contributions.waiting')
        : getTitle(entry);
      if (title !== previousTitle) {
        rows.push({id: `heading-${entry.id}`, title});
      }
      const hasDayHeading = sortKey === 'date' && !isEntryPinned;
      rows.push({id: entry.id, entry, hasDayHeading});
      previousTitle = title;
    }
    return rows;
  }, [entries, sortKey, t, getCategories, formatDay]);
}
