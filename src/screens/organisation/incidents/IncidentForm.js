import {useNavigation} from '@react-navigation/native';
import {
  INCIDENT_KINDS,
  INCIDENT_SEVERITIES,
  MAX_INCIDENT_NOTE_LENGTH,
} from '@tidypin/domain';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/FormTextField';
import {ListRow} from '../../../components/ListRow';
import {RadioGroup} from '../../../components/RadioGroup';
import {ReportCard} from '../../../components/ReportCard';
import {RowGroup} from '../../../components/RowGroup';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {
  useCloseIncidentMutation,
  useSaveIncidentMutation,
} from '../../../store/organisationIncidentsApi';
import {colors} from '../../../theme';
import {INCIDENT_ICONS} from '../../../utils/mapIcons';
import {ConfirmedButton} from '../ConfirmedButton';
import {PositionField} from '../forms/PositionField';
import {SaveFooter} from '../forms/SaveFooter';
import {SegmentedField} from '../forms/SegmentedField';
import {useDocumentForm} from '../forms/useDocumentForm';
import {OpenIncidentBanner} from './OpenIncidentBanner';

/** Edits `incident`, or raises one at `report` or at a position that the user picks. */
export function IncidentForm({title, organisation, incident, report}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [saveIncident] = useSaveIncidentMutation();
  const [closeIncident] = useCloseIncidentMutation();
  const {form, saveAction, closeWithMessage} = useDocumentForm({
    storedDocument: incident,
    defaultValues: {
      position: report ? {lat: report.lat, lon: report.lon} : null,
      kind: report?.isHazardous ? 'dangerous' : 'bulky',
      severity: 'medium',
      note: '',
    },
    saveDocument: fields =>
      saveIncident({
        ...fields,
        orgId: organisation.id,
        reportId: report?.id ?? null,
      }).unwrap(),
    savedMessage: t('organisation.incidents.saved'),
  });
  const {field: kindField} = useController({
    control: form.control,
    name: 'kind',
  });

  async function closeStoredIncident() {
    await closeIncident(incident.id).unwrap();
    closeWithMessage(t('organisation.incidents.closed'));
  }

  return (
    <Screen
      title={title}
      footer={
        <SaveFooter
          organisation={organisation}
          form={form}
          action={saveAction}
          label={
            incident ? t('common.save') : t('organisation.incidents.publish')
          }
        />
      }>
      <ScrollContent>
        {report && <ReportCard report={report} />}
        {report && !form.formState.isSubmitted && (
          <OpenIncidentBanner reportId={report.id} />
        )}
        {incident && (
          <ConfirmedButton
            variant="secondary"
            icon="check-circle-outline"
            label={t('organisation.incidents.close')}
            question={{
              title: t('organisation.incidents.closeTitle'),
              message: t('organisation.incidents.closeMessage'),
              confirmLabel: t('organisation.incidents.close'),
            }}
            perform={closeStoredIncident}
          />
        )}
        <RadioGroup
          title={t('organisation.form.type')}
          options={INCIDENT_KINDS.map(value => ({
            value,
            label: t(`map.incidentKinds.${value}`),
            icon: INCIDENT_ICONS[value],
            iconColor: colors.warning,
          }))}
          value={kindField.value}
          onChange={kindField.onChange}
        />
        <SegmentedField
          control={form.control}
          name="severity"
          label={t('organisation.incidents.severity')}
          options={INCIDENT_SEVERITIES.map(value => ({
            value,
            label: t(`map.severities.${value}`),
          }))}
        />
        <PositionField
          form={form}
          territoryBBox={organisation.territoryBBox}
          storedPosition={incident}
          icon={INCIDENT_ICONS[kindField.value]}
          color={colors.warning}
        />
        <FormTextField
          control={form.control}
          name="note"
          label={t('organisation.incidents.note')}
          maxLength={MAX_INCIDENT_NOTE_LENGTH}
          multiline
        />
        {incident?.reportId && (
          <RowGroup>
            <ListRow
              icon="link-variant"
              title={t('map.incidents.linkedReport')}
              onPress={() =>
                navigation.push('TrashDetail', {reportId: incident.reportId})
              }
            />
          </RowGroup>
        )}
      </ScrollContent>
    </Screen>
  );
}
