import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {IncidentMarker} from '../../../components/IncidentMarker';
import {ReportCard} from '../../../components/ReportCard';
import {ScrollContent} from '../../../components/ScrollContent';
import {SeverityChip} from '../../../components/SeverityChip';
import {useFormatters} from '../../../hooks/useFormatters';
import {useReport} from '../../../hooks/useReport';
import {colors} from '../../../theme';
import {joinDetails} from '../../../utils/joinDetails';
import {INCIDENT_ICONS} from '../../../utils/mapIcons';
import {DetailHeading} from './DetailHeading';
import {LocationCard} from './LocationCard';

function LinkedReport({reportId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const report = useReport(reportId).data;

  if (!report || report.status === 'removed') {
    return null;
  }
  return (
    <ReportCard
      report={report}
      status={report.status}
      caption={t('map.incidents.linkedReport')}
      onPress={() => navigation.navigate('TrashDetail', {reportId})}
    />
  );
}

export function IncidentContent({incident, onRefresh}) {
  const {t} = useTranslation();
  const {formatRelativeTime} = useFormatters();
  const {kind, note, reportId, createdAt, closedAt} = incident;
  const isOpen = incident.status === 'open';
  const color = isOpen ? colors.warning : colors.textMuted;

  return (
    <ScrollContent onRefresh={onRefresh}>
      <DetailHeading
        icon={INCIDENT_ICONS[kind]}
        color={color}
        title={t(`map.incidentKinds.${kind}`)}>
        <SeverityChip severity={incident.severity} />
        <Chip
          isOutlined
          color={color}
          label={t(`map.incidents.statuses.${incident.status}`)}
        />
      </DetailHeading>
      {isOpen && kind !== 'bulky' && (
        <Banner tone="warning" message={t('map.incidents.safety')} />
      )}
      <Card>
        {Boolean(note) && <AppText selectable>{note}</AppText>}
        <AppText variant="caption" color={colors.textMuted}>
          {joinDetails(
            t('map.detail.reportedAt', {time: formatRelativeTime(createdAt)}),
            closedAt &&
              t('map.incidents.closedAt', {time: formatRelativeTime(closedAt)}),
          )}
        </AppText>
      </Card>
      {reportId && <LinkedReport reportId={reportId} />}
      <LocationCard position={incident}>
        <IncidentMarker incident={incident} />
      </LocationCard>
    </ScrollContent>
  );
}
