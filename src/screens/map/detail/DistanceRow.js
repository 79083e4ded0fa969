import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/ListRow';
import {usePosition} from '../../../hooks/usePosition';
import {useDistanceText} from '../useDistanceText';
import {useOpenInMaps} from './useOpenInMaps';

/** The live distance to `destination`; pressing it opens the maps app. */
export function DistanceRow({destination}) {
  const {t} = useTranslation();
  const {position} = usePosition();
  const distanceText = useDistanceText(position, destination);
  const openDestination = useOpenInMaps(destination);

  return (
    <ListRow
      icon="navigation-variant"
      title={distanceText ?? t('map.openInMaps')}
      description={distanceText && t('map.openInMaps')}
      onPress={openDestination}
    />
  );
}
