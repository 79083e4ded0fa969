import {useTranslation} from 'react-i18next';
import {colors} from '../theme';
import {INCIDENT_ICONS} from '../utils/mapIcons';
import {getSeverityLabel, SeverityChip} from './SeverityChip';
import {SummaryCard} from './SummaryCard';

export function IncidentCard({incident, ...cardProps}) {
  const {t} = useTranslation();

  return (
    <SummaryCard
      icon={INCIDENT_ICONS[incident.kind]}
      color={incident.status === 'open' ? colors.warning : colors.textMuted}
      title={t(`map.incidentKinds.${incident.kind}`)}
      chipsText={getSeverityLabel(t, incident.severity)}
      {...cardProps}>
      <SeverityChip severity={incident.severity} />
    </SummaryCard>
  );
}
