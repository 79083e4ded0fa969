import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CategoryChips} from '../../../components/CategoryChips';
import {ChipRow} from '../../../components/Chip';
import {StatusChip} from '../../../components/StatusChip';
import {useFormatters} from '../../../hooks/useFormatters';
import {useReportTitle} from '../../../hooks/useReportTitle';
import {colors, spacing} from '../../../theme';
import {ContributorRow} from './ContributorRow';

// A longer comment reads better as a paragraph.
const MAX_HEADING_LENGTH = 80;

/** The categories, status, comment and contributors of a report. */
export function ReportSummary({report}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const title = useReportTitle(report);

  return (
    <View style={styles.summary}>
      <ChipRow style={styles.chips}>
        <CategoryChips categoryIds={report.categoryIds} />
        <View style={styles.status}>
          <StatusChip status={report.status} />
        </View>
      </ChipRow>
      <AppText
        role="heading"
        variant={title.length > MAX_HEADING_LENGTH ? 'input' : 'heading'}
        selectable>
        {title}
      </AppText>
      <ContributorRow
        userId={report.reporterId}
        reportId={report.id}
        color={colors.secondary}
        caption={t('map.detail.reportedAt', {
          time: formatRelativeTime(report.capturedAt),
        })}
        messageLabel={t('map.detail.messageReporter')}
      />
      {report.status === 'cleaned' && (
        <ContributorRow
          userId={report.cleanerId}
          reportId={report.id}
          color={colors.primary}
          caption={t('map.detail.cleanedAt', {
            time: formatRelativeTime(report.cleanedAt),
          })}
          messageLabel={t('map.detail.messageCleaner')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.sm},
  chips: {marginBottom: spacing.xs},
  status: {marginStart: 'auto'},
});
