import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {ProgressBar} from '../../components/ProgressBar';
import {TextButton} from '../../components/TextButton';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormatters} from '../../hooks/useFormatters';
import {translateError} from '../../i18n/translateError';
import {selectIsOnline} from '../../store/deviceSlice';
import {
  getUploadProgress,
  isQuotaError,
  retryQueueItem,
  selectQueueStatus,
} from '../../store/queue';
import {colors, spacing} from '../../theme';

/** The bottom of a queued card: its upload progress, or why it was not sent and a way to retry. */
export function QueueItemFooter({item}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatTime} = useFormatters();
  const isOnline = useSelector(selectIsOnline);
  const status = useSelector(state => selectQueueStatus(state, item.reportId));
  useAnnouncement(item.isFailed && translateError(t, item.error));

  if (status === 'uploading') {
    return (
      <View style={styles.progress}>
        <ProgressBar
          fraction={getUploadProgress(item)}
          color={colors.secondary}
          label={t('contributions.uploading')}
        />
      </View>
    );
  }
  if (!item.isFailed && !(item.error && isOnline)) {
    return null;
  }

  const canRetry = !isQuotaError(item.error);
  return (
    <View style={styles.failure}>
      <View style={styles.texts}>
        <AppText
          variant="caption"
          color={item.isFailed ? colors.error : colors.textMuted}>
          {translateError(t, item.error)}
        </AppText>
        {canRetry && !item.isFailed && item.nextAttemptAt > 0 && (
          <AppText variant="caption" color={colors.textMuted}>
            {t('contributions.nextAttempt', {
              time: formatTime(item.nextAttemptAt),
            })}
          </AppText>
        )}
      </View>
      {canRetry && (
        <TextButton
          label={t('common.tryAgain')}
          onPress={() => dispatch(retryQueueItem(item.reportId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {paddingHorizontal: spacing.md, paddingBottom: spacing.md},
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    marginHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  // Below this basis, the button wraps onto its own line.
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    paddingVertical: spacing.md,
  },
});
