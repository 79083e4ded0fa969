import {useCategoryText} from './useCategoryText';

/** A report is titled by its comment, or by its categories if it has none. */
export function useReportTitle({comment, categoryIds}) {
  const categoryText = useCategoryText(categoryIds);
  return comment || categoryText;
}
