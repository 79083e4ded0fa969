import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useOpenIncidents} from '../../../hooks/useOpenIncidents';

/** Warns that the report already has an open incident, from any organisation. */
export function OpenIncidentBanner({reportId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [incident] = useOpenIncidents(reportId);

  if (!incident) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('organisation.incidents.alreadyOpen')}
      actionLabel={t('common.view')}
      onAction={() =>
        navigation.push('IncidentDetail', {incidentId: incident.id})
      }
    />
  );
}
