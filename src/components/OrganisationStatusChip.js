import {useTranslation} from 'react-i18next';
import {colors} from '../theme';
import {Chip} from './Chip';

export const ORGANISATION_STATUS_APPEARANCES = {
  pending: {color: colors.warning, icon: 'timer-sand'},
  verified: {color: colors.primary, icon: 'check-decagram'},
  rejected: {color: colors.error, icon: 'close-circle-outline'},
  revoked: {color: colors.error, icon: 'shield-off-outline'},
};

export function OrganisationStatusChip({status}) {
  const {t} = useTranslation();
  return (
    <Chip
      isOutlined
      label={t(`organisation.statuses.${status}`)}
      {...ORGANISATION_STATUS_APPEARANCES[status]}
    />
  );
}
