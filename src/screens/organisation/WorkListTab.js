import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {QueryList} from '../../components/QueryList';
import {ReportCard} from '../../components/ReportCard';
import {SectionHeading} from '../../components/SectionHeading';
import {useFormatters} from '../../hooks/useFormatters';
import {usePagedQueryState} from '../../hooks/usePagedQueryState';
import {useGetWorkListInfiniteQuery} from '../../store/organisationsApi';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {useDistanceCaption} from './useDistanceCaption';

export function WorkListTab({organisation: {id: orgId, territoryBBox}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRelativeTime} = useFormatters();
  const getDistanceCaption = useDistanceCaption();
  const query = usePagedQueryState(
    useGetWorkListInfiniteQuery({territoryBBox}),
    {cacheKey: `workList/${orgId}`},
  );

  function renderReport({item: report, index}) {
    const params = {reportId: report.id};
    const isSectionStart =
      query.data[index - 1]?.isHazardous !== report.isHazardous;
    return (
      <View style={styles.item}>
        {isSectionStart && (
          <SectionHeading
            title={
              report.isHazardous
                ? t('organisation.reports.hazardous')
                : t('organisation.reports.oldestFirst')
            }
          />
        )}
        <ReportCard
          report={report}
          caption={joinDetails(
            formatRelativeTime(report.capturedAt),
            getDistanceCaption(report),
          )}
          onPress={() => navigation.navigate('TrashDetail', params)}
          end={
            <IconButton
              icon="alert-plus-outline"
              label={t('map.detail.raiseIncident')}
              color={report.isHazardous ? colors.warning : colors.textMuted}
              onPress={() => navigation.navigate('IncidentForm', params)}
            />
          }
        />
      </View>
    );
  }

  return (
    <QueryList
      query={query}
      skeletonShape="cards"
      emptyState={{
        icon: 'broom',
        title: t('organisation.reports.emptyTitle'),
        message: t('organisation.reports.emptyMessage'),
      }}
      renderItem={renderReport}
    />
  );
}

const styles = StyleSheet.create({
  item: {gap: spacing.md},
});
