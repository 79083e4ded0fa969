import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {selectCleanupDelivery} from '../../store/queue';
import {colors} from '../../theme';
import {DeliveryResult} from './DeliveryResult';
import {PointsPill} from './PointsPill';
import {ReportAnotherButton} from './ReportAnotherButton';

export function CleanupSentScreen({navigation, route}) {
  const {reportId} = route.params;
  const {t} = useTranslation();
  const delivery = useSelector(state => selectCleanupDelivery(state, reportId));

  return (
    <DeliveryResult
      reportId={reportId}
      delivery={delivery}
      acceptedTitle={t('report.cleanup.sentTitle')}
      reward={
        <PointsPill
          icon="broom"
          color={colors.primary}
          label={t('report.cleanup.points', {
            count: delivery?.awardedPoints ?? 0,
          })}
        />
      }>
      <Button
        label={t('common.done')}
        onPress={() => navigation.popTo('Main')}
      />
      <ReportAnotherButton />
    </DeliveryResult>
  );
}
