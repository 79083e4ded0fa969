import {getDistanceMeters} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../hooks/useFormatters';

/** Returns a text such as "140 m away", or null without a userPosition. */
export function useDistanceText(userPosition, destination) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();

  return userPosition
    ? t('common.distanceAway', {
        distance: formatDistance(getDistanceMeters(userPosition, destination)),
      })
    : null;
}
