import {useTranslation} from 'react-i18next';
import {colors} from '../theme';
import {Chip} from './Chip';

const APPEARANCES = {
  uncleaned: {color: colors.warning},
  cleaned: {color: colors.primary, icon: 'check'},
  removed: {color: colors.textMuted, icon: 'close'},
  pending: {color: colors.secondary, icon: 'cloud-upload-outline'},
  failed: {color: colors.error, icon: 'alert-circle-outline'},
};

export function StatusChip({status}) {
  const {t} = useTranslation();
  return (
    <Chip
      isOutlined
      label={t(`common.status.${status}`)}
      {...APPEARANCES[status]}
    />
  );
}
