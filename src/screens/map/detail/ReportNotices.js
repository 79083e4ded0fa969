import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Banner} from '../../../components/Banner';
import {getSeverityLabel} from '../../../components/SeverityChip';
import {useOpenIncidents} from '../../../hooks/useOpenIncidents';
import {translateError} from '../../../i18n/translateError';
import {retryQueueItem, selectReportDelivery} from '../../../store/queue';
import {joinDetails} from '../../../utils/joinDetails';

/** Banners for a report that could not be sent, and for each open incident about it. */
export function ReportNotices({reportId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const incidents = useOpenIncidents(reportId);
  const delivery = useSelector(state => selectReportDelivery(state, reportId));

  return (
    <>
      {delivery?.status === 'failed' && (
        <Banner
          tone="error"
          message={translateError(t, delivery.error)}
          actionLabel={t('common.tryAgain')}
          onAction={() => dispatch(retryQueueItem(reportId))}
        />
      )}
      {incidents.map(({id, kind, severity}) => (
        <Banner
          key={id}
          tone="warning"
          title={joinDetails(t('map.incident'), t(`map.incidentKinds.${kind}`))}
          message={getSeverityLabel(t, severity)}
          actionLabel={t('common.view')}
          onAction={() =>
            navigation.navigate('IncidentDetail', {incidentId: id})
          }
        />
      ))}
    </>
  );
}
