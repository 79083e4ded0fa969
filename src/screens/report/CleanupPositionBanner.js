import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {LocationBanner} from '../../components/LocationBanner';
import {useFormatters} from '../../hooks/useFormatters';

/** Says why the user's position does not allow the cleanup. distanceMeters is null without a precise fix. */
export function CleanupPositionBanner({location, distanceMeters}) {
  const {t} = useTranslation();
  const {formatDistance} = useFormatters();

  if (location.status === 'locating') {
    return (
      <Banner icon="crosshairs-gps" message={t('common.location.locating')} />
    );
  }
  if (distanceMeters === null) {
    return (
      <LocationBanner
        location={location}
        deniedMessage={t('report.cleanup.locationDenied')}
      />
    );
  }
  return (
    <Banner
      tone="error"
      icon="map-marker-distance"
      title={t('common.distanceAway', {
        distance: formatDistance(distanceMeters),
      })}
      message={t('errors.distance-exceeded')}
    />
  );
}
