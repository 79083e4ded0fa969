import {useNavigation} from '@react-navigation/native';
import {getDistanceMeters} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {ReportCard} from '../../components/ReportCard';
import {useCategories} from '../../hooks/useCategories';
import {useFormatters} from '../../hooks/useFormatters';
import {useReport} from '../../hooks/useReport';
import {selectLastPosition} from '../../store/deviceSlice';
import {colors, radii, spacing} from '../../theme';

/** The report that a message links to, in its current state. `end` holds a control beside it. */
export function ReportLinkCard({reportId, end, style}) {
  const {t} = useTranslation();
  const {getCategories} = useCategories();
  const {formatDistance} = useFormatters();
  const navigation = useNavigation();
  const position = useSelector(selectLastPosition);
  const {data: report} = useReport(reportId);
  const isRemoved = report === null || report?.status === 'removed';
  const openReport = () => navigation.navigate('TrashDetail', {reportId});

  if (!report || isRemoved) {
    return (
      <View style={[styles.card, style]}>
        <ListRow
          title={isRemoved ? t('errors.report-removed') : t('chat.link.title')}
          start={
            <IconTile
              icon={isRemoved ? 'map-marker-off-outline' : 'map-marker-outline'}
              color={colors.textMuted}
              size={68}
            />
          }
          end={false}
          onPress={isRemoved ? undefined : openReport}
          style={styles.row}
        />
        {end}
      </View>
    );
  }
  // Only one category fits beside the status.
  const [primaryCategory] = getCategories(report.categoryIds);
  return (
    <ReportCard
      report={{...report, categoryIds: [primaryCategory.id]}}
      status={report.status}
      caption={
        position &&
        t('common.distanceAway', {
          distance: formatDistance(getDistanceMeters(position, report)),
        })
      }
      onPress={openReport}
      end={end}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  row: {flex: 1, paddingHorizontal: spacing.md},
});
