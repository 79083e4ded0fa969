import {hasHazardousCategory} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ReportCard} from '../../components/ReportCard';
import {useCategories} from '../../hooks/useCategories';
import {useFormatters} from '../../hooks/useFormatters';
import {useServices} from '../../hooks/useServices';
import {requestNotificationsOnce} from '../../store/permissionThunks';
import {selectQueueItem, selectReportDelivery} from '../../store/queue';
import {useGetReportQuery} from '../../store/reportsApi';
import {selectUserId} from '../../store/sessionSlice';
import {colors} from '../../theme';
import {DeliveryResult} from './DeliveryResult';
import {PointsPill} from './PointsPill';
import {ReportAnotherButton} from './ReportAnotherButton';

const CHIP_STATUSES = {
  pending: 'pending',
  uploading: 'pending',
  failed: 'failed',
};

export function ReportSentScreen({navigation, route}) {
  const {queuedReport} = route.params;
  const reportId = queuedReport.clientId;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {fileSystem} = useServices();
  const {getCategories} = useCategories();
  const {formatDateTime} = useFormatters();
  const userId = useSelector(selectUserId);
  const delivery = useSelector(state => selectReportDelivery(state, reportId));
  const queueItem = useSelector(state => selectQueueItem(state, reportId));
  const isCorrectable =
    queueItem?.isFailed && queueItem.submissionStatus === 'unsent';
  // Acceptance deletes the local photo, so the card then needs the stored one.
  const {currentData: storedReport} = useGetReportQuery(reportId, {
    skip: delivery?.status !== 'accepted',
  });

  const report = {
    ...queuedReport,
    id: reportId,
    reporterId: userId,
    isHazardous: hasHazardousCategory(getCategories(queuedReport.categoryIds)),
    photoUrls:
      storedReport?.photoUrls ??
      queuedReport.photoFileNames.map(fileName =>
        fileSystem.getPhotoUri(fileName),
      ),
  };

  function closeScreen() {
    navigation.popTo('Main');
    dispatch(requestNotificationsOnce());
  }

  return (
    <DeliveryResult
      reportId={reportId}
      delivery={delivery}
      acceptedTitle={t('report.sent.title')}
      reward={
        <PointsPill
          icon="map-marker-radius"
          color={colors.secondary}
          label={t('report.sent.points', {count: delivery?.awardedPoints ?? 0})}
        />
      }>
      <ReportCard
        report={report}
        status={CHIP_STATUSES[delivery?.status]}
        caption={formatDateTime(queuedReport.capturedAt)}
      />
      {isCorrectable && (
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('contributions.editReport')}
          onPress={() =>
            navigation.navigate('EditQueuedReport', {queuedReport})
          }
        />
      )}
      <AppText variant="title" isCentered>
        {t('report.sent.question')}
      </AppText>
      <Button
        icon="broom"
        label={t('report.sent.cleaned')}
        onPress={() => navigation.navigate('MarkCleaned', {report})}
      />
      <Button
        variant="secondary"
        label={t('report.sent.leave')}
        onPress={closeScreen}
      />
      <ReportAnotherButton />
    </DeliveryResult>
  );
}
