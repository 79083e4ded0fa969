import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useDocumentQueryState} from '../../hooks/useDocumentQueryState';
import {useGetIncidentQuery} from '../../store/mapApi';
import {EditButton} from './detail/EditButton';
import {IncidentContent} from './detail/IncidentContent';
import {MissingState} from './detail/MissingState';

export function IncidentDetailScreen({navigation, route}) {
  const {t} = useTranslation();
  const {incidentId} = route.params;
  const query = useDocumentQueryState(
    useGetIncidentQuery(incidentId),
    'incidents',
    incidentId,
  );

  return (
    <Screen
      title={t('map.incident')}
      headerEnd={
        query.data?.status === 'open' && (
          <EditButton
            orgId={query.data.orgId}
            onPress={() => navigation.navigate('IncidentForm', {incidentId})}
          />
        )
      }>
      <QueryView query={query} skeletonShape="panels">
        {incident =>
          incident ? (
            <IncidentContent incident={incident} onRefresh={query.refetch} />
          ) : (
            <MissingState
              title={t('map.missing.incident')}
              message={t('map.missing.help')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
