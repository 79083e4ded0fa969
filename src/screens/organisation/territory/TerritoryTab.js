import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QueryView} from '../../../components/QueryView';
import {ScrollContent} from '../../../components/ScrollContent';
import {StatTiles} from '../../../components/StatTiles';
import {TextButton} from '../../../components/TextButton';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useQueryState} from '../../../hooks/useQueryState';
import {useGetTerritoryStatsQuery} from '../../../store/organisationsApi';
import {spacing} from '../../../theme';
import {CategoryCounts} from './CategoryCounts';
import {getPresetDateRange} from './datePresets';
import {ExportSheet} from './ExportSheet';
import {HotspotsPreview} from './HotspotsPreview';
import {PeriodButton} from './PeriodButton';

export function TerritoryTab({organisation: {id: orgId, territoryBBox}}) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const [period, setPeriod] = useState({name: 'last30Days'});
  const [isExportVisible, setIsExportVisible] = useState(false);
  const dateRange =
    period.dateRange ?? getPresetDateRange(period.name, new Date());
  const query = useQueryState(
    useGetTerritoryStatsQuery({...dateRange, territoryBBox}),
    {
      cacheKey: `territoryStats/${orgId}/${dateRange.startDate}/${dateRange.endDate}`,
    },
  );
  const reportCount = query.data?.registeredCount ?? 0;

  return (
    <>
      <View style={[styles.toolbar, isLargeText && styles.stackedToolbar]}>
        <PeriodButton
          name={period.name}
          dateRange={dateRange}
          onChange={setPeriod}
        />
        <TextButton
          icon="tray-arrow-up"
          label={t('organisation.export.open')}
          isDisabled={reportCount === 0}
          onPress={() => setIsExportVisible(true)}
        />
      </View>
      <QueryView query={query} skeletonShape="panels">
        {({countsByCategory, ...totals}) => (
          <ScrollContent onRefresh={query.refetch}>
            <StatTiles {...totals} />
            <HotspotsPreview territoryBBox={territoryBBox} />
            <CategoryCounts countsByCategory={countsByCategory} />
          </ScrollContent>
        )}
      </QueryView>
      {isExportVisible && (
        <ExportSheet
          dateRange={dateRange}
          reportCount={reportCount}
          onDismiss={() => setIsExportVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
  },
  stackedToolbar: {flexDirection: 'column', alignItems: 'stretch', gap: 0},
});
