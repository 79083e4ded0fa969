import {useCategories} from './useCategories';
import {useFormatters} from './useFormatters';

/** A report is titled by its comment, or by its categories if it has none. */
export function useReportTitle({comment, categoryIds}) {
  const {getCategories} = useCategories();
  const {formatList} = useFormatters();
  return (
    comment ||
    formatList(getCategories(categoryIds).map(category => category.label))
  );
}
