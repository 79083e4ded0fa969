import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {CategoryGrid} from '../../../components/CategoryGrid';
import {FieldMessage} from '../../../components/FieldMessage';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {SwitchRow} from '../../../components/SwitchRow';
import {MAX_FILTER_CATEGORY_COUNT} from '../../../services/firebase/geoIndex';
import {
  selectPreferences,
  updatePreferences,
} from '../../../store/preferencesSlice';
import {colors, spacing} from '../../../theme';

/** The choices apply together, so that ticking several categories costs one search. */
export function FilterSheet({onDismiss}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  const [filterCategoryIds, setFilterCategoryIds] = useState(
    preferences.filterCategoryIds,
  );
  const [isBinLayerVisible, setIsBinLayerVisible] = useState(
    preferences.isBinLayerVisible,
  );
  const isOverLimit = filterCategoryIds.length > MAX_FILTER_CATEGORY_COUNT;

  function applyFilter(filter) {
    onDismiss();
    dispatch(updatePreferences(filter));
  }

  const footer = (
    <>
      <FieldMessage
        error={
          isOverLimit && t('map.filter.limit', {max: MAX_FILTER_CATEGORY_COUNT})
        }
      />
      <View style={styles.actions}>
        <Button
          variant="neutral"
          label={t('map.filter.showAll')}
          onPress={() =>
            applyFilter({filterCategoryIds: [], isBinLayerVisible: true})
          }
          style={styles.action}
        />
        <Button
          label={t('map.filter.apply')}
          isDisabled={isOverLimit}
          onPress={() => applyFilter({filterCategoryIds, isBinLayerVisible})}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <Sheet
      isVisible
      title={t('map.filter.title')}
      onDismiss={onDismiss}
      footer={footer}>
      <AppText color={colors.textMuted}>{t('map.filter.help')}</AppText>
      <CategoryGrid value={filterCategoryIds} onChange={setFilterCategoryIds} />
      <RowGroup>
        <SwitchRow
          icon="trash-can-outline"
          title={t('map.filter.bins')}
          description={t('map.filter.binsHelp')}
          value={isBinLayerVisible}
          onChange={setIsBinLayerVisible}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  action: {flexGrow: 1, minWidth: '40%'},
});
