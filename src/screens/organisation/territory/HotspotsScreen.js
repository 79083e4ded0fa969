import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {OrganisationLoader} from '../OrganisationLoader';
import {TerritoryLayerMap} from '../layerMap/TerritoryLayerMap';

export function HotspotsScreen({navigation}) {
  const {t} = useTranslation();
  const title = t('organisation.stats.hotspots');

  return (
    <OrganisationLoader title={title}>
      {organisation => (
        <Screen title={title}>
          <TerritoryLayerMap
            layer="reports"
            organisation={organisation}
            onSelect={report =>
              navigation.navigate('TrashDetail', {reportId: report.id})
            }
          />
        </Screen>
      )}
    </OrganisationLoader>
  );
}
