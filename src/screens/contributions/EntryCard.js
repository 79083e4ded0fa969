import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ReportCard} from '../../components/ReportCard';
import {useDisplayName} from '../../hooks/useDisplayName';
import {useFormatters} from '../../hooks/useFormatters';
import {useReportTitle} from '../../hooks/useReportTitle';
import {useServices} from '../../hooks/useServices';
import {colors, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {QueueItemFooter} from './QueueItemFooter';

function getChipStatus({queueItem, status}) {
  if (!queueItem) {
    return status;
  }
  if (queueItem.isDeleted) {
    return 'removed';
  }
  return queueItem.isFailed ? 'failed' : 'pending';
}

function useCaption(entry, hasDayHeading) {
  const {t} = useTranslation();
  const {formatTime, formatDay} = useFormatters();
  const isCleanedByOther = entry.status === 'cleaned' && !entry.isCleaner;
  const cleanerName = useDisplayName(
    isCleanedByOther ? entry.report.cleanerId : null,
  );
  const points = entry.locatorPoints + entry.cleanerPoints;

  if (entry.queueItem?.isDeleted) {
    return t('contributions.pendingDeletion');
  }
  return joinDetails(
    (hasDayHeading ? formatTime : formatDay)(entry.activityAt),
    entry.isCleaner && t('contributions.cleanedByYou'),
    isCleanedByOther &&
      cleanerName &&
      t('contributions.cleanedBy', {name: cleanerName}),
    entry.isNameHidden && t('contributions.nameHidden'),
    points > 0 && t('contributions.points', {points}),
  );
}

export function EntryCard({entry, hasDayHeading, onOpenOptions}) {
  const {id, report, queueItem} = entry;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fileSystem} = useServices();
  const title = useReportTitle(report);
  const caption = useCaption(entry, hasDayHeading);
  const photoFileName = queueItem?.report.photoFileNames[0];
  const isStored = !queueItem || queueItem.submissionStatus === 'accepted';
  const isDeleted = Boolean(queueItem?.isDeleted);

  function openEntry() {
    if (isStored) {
      navigation.navigate('TrashDetail', {reportId: id});
    } else {
      onOpenOptions(id);
    }
  }

  return (
    <ReportCard
      report={report}
      photoUri={photoFileName && fileSystem.getPhotoUri(photoFileName)}
      status={getChipStatus(entry)}
      caption={caption}
      onPress={isDeleted ? undefined : openEntry}
      end={
        !isDeleted && (
          <IconButton
            icon="dots-vertical"
            label={joinDetails(t('common.moreOptions'), title)}
            color={colors.textMuted}
            onPress={() => onOpenOptions(id)}
            style={styles.optionsButton}
          />
        )
      }>
      {queueItem && <QueueItemFooter item={queueItem} />}
    </ReportCard>
  );
}

const styles = StyleSheet.create({
  // Overlaps the card's padding, so that a category and a status chip fit on one line.
  optionsButton: {marginStart: -spacing.xl},
});
