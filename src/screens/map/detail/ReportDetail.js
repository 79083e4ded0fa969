import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {QueryBanner} from '../../../components/QueryBanner';
import {ReportAbuseSheet} from '../../../components/ReportAbuseSheet';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {useIsReporter} from '../../../hooks/useIsReporter';
import {applyOpacity, colors, spacing} from '../../../theme';
import {CleanupFooter} from './CleanupFooter';
import {DistanceRow} from './DistanceRow';
import {NearestBinRow} from './NearestBinRow';
import {PhotoComparison} from './PhotoComparison';
import {PhotoPager} from './PhotoPager';
import {ReportMenu} from './ReportMenu';
import {ReportNotices} from './ReportNotices';
import {ReportSummary} from './ReportSummary';

/** Trash Detail for a report that exists, on the server or in the user's queue. */
export function ReportDetail({report, query}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isReporter = useIsReporter(report);
  const [isAbuseSheetOpen, setIsAbuseSheetOpen] = useState(false);
  const isCleaned = report.status === 'cleaned';
  const isStored = isCleaned || report.status === 'uncleaned';
  // The reporter can still dispute a cleanup.
  const openAbuseSheet =
    isCleaned || !isReporter ? () => setIsAbuseSheetOpen(true) : undefined;

  return (
    <Screen
      header={null}
      footer={
        !isCleaned && <CleanupFooter report={report} isReporter={isReporter} />
      }>
      <View style={styles.header}>
        <View style={styles.statusBarScrim} />
        <View style={[styles.buttons, {marginTop: insets.top}]}>
          <IconButton
            isFloating
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <ReportMenu
            report={report}
            isStored={isStored}
            isReporter={isReporter}
            onReportAbuse={openAbuseSheet}
          />
        </View>
      </View>
      <ScrollContent onRefresh={query.refetch}>
        <View style={styles.photos}>
          <PhotoPager report={report} />
        </View>
        <QueryBanner query={query} />
        <ReportSummary report={report} />
        <ReportNotices reportId={report.id} />
        <PhotoComparison report={report} />
        <RowGroup>
          <DistanceRow destination={report} />
          <NearestBinRow report={report} />
          {openAbuseSheet && (
            <ListRow
              icon="flag-outline"
              iconColor={colors.textMuted}
              title={t('admin.flag.title')}
              onPress={openAbuseSheet}
            />
          )}
        </RowGroup>
      </ScrollContent>
      <ReportAbuseSheet
        isVisible={isAbuseSheetOpen}
        onDismiss={() => setIsAbuseSheetOpen(false)}
        targetType="report"
        targetId={report.id}
        isCleaned={isCleaned}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    start: 0,
    end: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  // Keeps the light status bar readable over a bright photo.
  statusBarScrim: {
    height: 1,
    marginTop: -1,
    boxShadow: `0 0 48px 48px ${applyOpacity(colors.overlay, 0.6)}`,
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  // The photos reach past ScrollContent's padding to the edges of the screen.
  photos: {marginHorizontal: -spacing.lg, marginTop: -spacing.md},
});
