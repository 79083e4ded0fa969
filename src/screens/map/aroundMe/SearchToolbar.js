import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from '../../../components/IconButton';
import {MenuButton} from '../../../components/MenuButton';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useCategoryText} from '../../../hooks/useCategoryText';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  selectPreferences,
  updatePreferences,
} from '../../../store/preferencesSlice';
import {floatingShadow, spacing} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {SEARCH_RADII_METERS} from '../search/searchRadii';
import {FilterSheet} from './FilterSheet';

export function SearchToolbar({style}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatDistance} = useFormatters();
  const {radiusMeters, filterCategoryIds} = useSelector(selectPreferences);
  const filterText = useCategoryText(filterCategoryIds);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  return (
    <View style={[styles.toolbar, style]}>
      <MenuButton isFloating />
      <SegmentedControl
        label={t('map.radius')}
        options={SEARCH_RADII_METERS.map(value => ({
          value,
          label: formatDistance(value),
        }))}
        value={radiusMeters}
        onChange={value => dispatch(updatePreferences({radiusMeters: value}))}
        style={styles.radius}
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
  radius: {...floatingShadow, flex: 1},
});
