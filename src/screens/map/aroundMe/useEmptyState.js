import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectPreferences,
  updatePreferences,
} from '../../../store/preferencesSlice';

const ICONS = {
  reports: 'leaf',
  bins: 'trash-can-outline',
  incidents: 'shield-check-outline',
};

/** Returns the props of the EmptyState of a layer. */
export function useEmptyState(layer) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {filterCategoryIds} = useSelector(selectPreferences);

  if (layer !== 'incidents' && filterCategoryIds.length > 0) {
    return {
      icon: 'filter-outline',
      title: t('map.empty.filtered'),
      actionLabel: t('map.filter.showAll'),
      onAction: () => dispatch(updatePreferences({filterCategoryIds: []})),
    };
  }
  return {
    icon: ICONS[layer],
    title: t(`map.empty.${layer}`),
    message: t(`map.emptyHelp.${layer}`),
  };
}
