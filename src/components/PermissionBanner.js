import {useTranslation} from 'react-i18next';
import {useServices} from '../hooks/useServices';
import {Banner} from './Banner';

/** Explains a missing usePermission, and asks again or opens the system settings. */
export function PermissionBanner({permission, ...bannerProps}) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const canRequest = permission.status === 'denied';

  return (
    <Banner
      tone="warning"
      actionLabel={canRequest ? t('common.allow') : t('common.openSettings')}
      onAction={canRequest ? permission.request : permissions.openSettings}
      {...bannerProps}
    />
  );
}
