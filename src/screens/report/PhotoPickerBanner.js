import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {PermissionBanner} from '../../components/PermissionBanner';
import {translateError} from '../../i18n/translateError';

export function PhotoPickerBanner({
  photoPicker: {error, isCameraDenied, cameraPermission},
}) {
  const {t} = useTranslation();

  if (error) {
    return <Banner tone="error" message={translateError(t, error)} />;
  }
  if (!isCameraDenied) {
    return null;
  }
  if (cameraPermission.status === 'unavailable') {
    return (
      <Banner
        icon="camera-off-outline"
        message={t('errors.camera-unavailable')}
      />
    );
  }
  return (
    <PermissionBanner
      permission={cameraPermission}
      icon="camera-off-outline"
      message={t('errors.camera-denied')}
    />
  );
}
