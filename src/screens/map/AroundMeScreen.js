import {useTranslation} from 'react-i18next';
import {AppMap} from '../../components/AppMap';
import {Screen} from '../../components/Screen';
import {UserPositionMarker} from '../../components/UserPositionMarker';
import {usePosition} from '../../hooks/usePosition';
import {getRegionAround} from '../../utils/coordinates';

export function AroundMeScreen() {
  const {t} = useTranslation();
  const {position} = usePosition();

  return (
    <Screen title={t('common.menu.aroundMe')}>
      {position && (
        <AppMap initialRegion={getRegionAround(position, 1000)}>
          <UserPositionMarker position={position} />
        </AppMap>
      )}
    </Screen>
  );
}
