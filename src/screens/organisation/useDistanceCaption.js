import {getDistanceMeters} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';
import {usePosition} from '../../hooks/usePosition';

/** Returns `getDistanceCaption(position)`: "140 m away", or null while the user's position is unknown. */
export function useDistanceCaption() {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const {position: userPosition} = usePosition();

  return position =>
    userPosition &&
    t('common.distanceAway', {
      distance: formatDistance(getDistanceMeters(userPosition, position)),
    });
}
