import {getDistanceMeters} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFormatters} from '../../hooks/useFormatters';
import {selectLastPosition} from '../../store/deviceSlice';

/** Returns `getDistanceCaption(position)`: "140 m away", or null while the user's position is unknown. */
export function useDistanceCaption() {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();
  const userPosition = useSelector(selectLastPosition);

  return position =>
    userPosition &&
    t('common.distanceAway', {
      distance: formatDistance(getDistanceMeters(userPosition, position)),
    });
}
