import {useTranslation} from 'react-i18next';
import {colors} from '../theme';
import {Chip} from './Chip';

const APPEARANCES = {
  low: {color: colors.text, icon: 'signal-cellular-1'},
  medium: {color: colors.warning, icon: 'signal-cellular-2'},
  high: {color: colors.error, icon: 'signal-cellular-3'},
};

export function getSeverityLabel(t, severity) {
  return t('map.severity', {level: t(`map.severities.${severity}`)});
}

export function SeverityChip({severity}) {
  const {t} = useTranslation();
  return (
    <Chip label={getSeverityLabel(t, severity)} {...APPEARANCES[severity]} />
  );
}
