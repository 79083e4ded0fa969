import {useTranslation} from 'react-i18next';
import {useServices} from '../hooks/useServices';
import {Banner} from './Banner';
import {PermissionBanner} from './PermissionBanner';

/** Explains why a usePosition has no precise fix. deniedMessage says what works without one. */
export function LocationBanner({location, deniedMessage}) {
  const {t} = useTranslation();
  const {permissions} = useServices();

  if (location.status === 'denied') {
    return (
      <PermissionBanner
        permission={location.permission}
        icon="map-marker-off-outline"
        message={deniedMessage}
      />
    );
  }
  if (location.status === 'disabled' || location.status === 'unavailable') {
    return (
      <Banner
        tone="warning"
        icon="crosshairs-off"
        message={t(`errors.location-${location.status}`)}
        actionLabel={t('common.tryAgain')}
        onAction={location.retry}
      />
    );
  }
  if (location.isApproximate) {
    return (
      <Banner
        tone="warning"
        icon="crosshairs-question"
        message={t('common.location.approximate')}
        actionLabel={t('common.openSettings')}
        onAction={permissions.openSettings}
      />
    );
  }
  return null;
}
