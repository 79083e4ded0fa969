import {useNavigation} from '@react-navigation/native';
import {getCleanerPoints, hasHazardousCategory} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useCategories} from '../../../hooks/useCategories';
import {translateError} from '../../../i18n/translateError';
import {retryQueueItem, selectCleanupDelivery} from '../../../store/queue';

/** "Mark cleaned", or the state of the user's queued cleanup of `report`. A new cleanup replaces a failed one. */
export function CleanupFooter({report, isReporter}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {getCategories} = useCategories();
  const delivery = useSelector(state =>
    selectCleanupDelivery(state, report.id),
  );

  if (delivery && delivery.status !== 'failed') {
    return (
      <Banner
        icon="cloud-upload-outline"
        title={t('common.status.pending')}
        message={t('map.cleanup.pending')}
      />
    );
  }

  // The server fixes isHazardous when it accepts the report.
  const isHazardous =
    report.isHazardous ??
    hasHazardousCategory(getCategories(report.categoryIds));
  return (
    <>
      {delivery && (
        <Banner
          tone="error"
          title={t('map.cleanup.failed')}
          message={translateError(t, delivery.error)}
          actionLabel={t('common.tryAgain')}
          onAction={() => dispatch(retryQueueItem(report.id))}
        />
      )}
      <Button
        icon="broom"
        label={t('map.cleanup.markCleaned', {
          count: getCleanerPoints({isHazardous, isReporter}),
        })}
        onPress={() =>
          navigation.navigate('MarkCleaned', {report: {...report, isHazardous}})
        }
      />
    </>
  );
}
