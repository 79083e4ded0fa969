import {useCategories} from './useCategories';
import {useFormatters} from './useFormatters';

/** Returns the labels of categoryIds as one text, such as "Plastic, Glass". */
export function useCategoryText(categoryIds) {
  const {getCategories} = useCategories();
  const {formatList} = useFormatters();
  return formatList(getCategories(categoryIds).map(({label}) => label));
}
