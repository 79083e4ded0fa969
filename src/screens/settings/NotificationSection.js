import {NOTIFICATION_TYPES} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {PermissionBanner} from '../../components/PermissionBanner';
import {RowGroup} from '../../components/RowGroup';
import {SwitchRow} from '../../components/SwitchRow';
import {usePermission} from '../../hooks/usePermission';
import {useSaveProfile} from './useSaveProfile';

const ICONS = {
  message: 'chat-outline',
  reportCleaned: 'broom',
  territoryReport: 'domain',
  moderation: 'shield-check-outline',
};

export function NotificationSection({profile, canSave}) {
  const {t} = useTranslation();
  const permission = usePermission('notifications');
  const saveProfile = useSaveProfile();
  const types = NOTIFICATION_TYPES.filter(
    type => type !== 'territoryReport' || profile.orgId !== null,
  );

  return (
    <>
      <RowGroup title={t('settings.sections.notifications')}>
        {types.map(type => (
          <SwitchRow
            key={type}
            icon={ICONS[type]}
            title={t(`notifications.types.${type}`)}
            value={profile.settings.notifications[type] !== false}
            isDisabled={!canSave}
            onChange={isEnabled =>
              saveProfile({[`settings.notifications.${type}`]: isEnabled})
            }
          />
        ))}
      </RowGroup>
      {permission.isMissing && (
        <PermissionBanner
          permission={permission}
          icon="bell-off-outline"
          message={t('notifications.permissionMissing')}
        />
      )}
    </>
  );
}
