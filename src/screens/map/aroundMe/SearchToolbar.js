import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from '../../../components/IconButton';
import {MenuButton} from '../../../components/MenuButton';
import {useCategoryText} from '../../../hooks/useCategoryText';
import {
  selectPreferences,
  updatePreferences,
} from '../../../store/preferencesSlice';
import {spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {FilterSheet} from './FilterSheet';
import {RadiusPicker} from './RadiusPicker';

export function SearchToolbar({style}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {radiusMeters, filterCategoryIds} = useSelector(selectPreferences);
  const filterText = useCategoryText(filterCategoryIds);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  return (
    <View style={[styles.toolbar, style]}>
      <MenuButton isFloating />
      <RadiusPicker
        value={radiusMeters}
        onChange={value => dispatch(updatePreferences({radiusMeters: value}))}
      />
      <IconButton
        isFloating
        icon="tune-variant"
        label={joinDetails(t('map.filter.title'), filterText)}
        badgeCount={filterCategoryIds.length}
        onPress={() => setIsFilterOpen(true)}
      />
      {isFilterOpen && <FilterSheet onDismiss={() => setIsFilterOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
