import {useTranslation} from 'react-i18next';
import {useDocumentQueryState} from '../../../hooks/useDocumentQueryState';
import {useReport} from '../../../hooks/useReport';
import {useGetIncidentQuery} from '../../../store/mapApi';
import {DocumentLoader} from '../DocumentLoader';
import {OrganisationLoader} from '../OrganisationLoader';
import {IncidentForm} from './IncidentForm';

function StoredIncidentForm({incidentId, ...formProps}) {
  const query = useDocumentQueryState(
    useGetIncidentQuery(incidentId),
    'incidents',
    incidentId,
  );

  return (
    <DocumentLoader title={formProps.title} query={query}>
      {incident => <IncidentForm incident={incident} {...formProps} />}
    </DocumentLoader>
  );
}

function ReportIncidentForm({reportId, ...formProps}) {
  const query = useReport(reportId);
  const data = query.data?.status === 'removed' ? null : query.data;

  return (
    <DocumentLoader title={formProps.title} query={{...query, data}}>
      {report => <IncidentForm report={report} {...formProps} />}
    </DocumentLoader>
  );
}

export function IncidentFormScreen({route}) {
  const {t} = useTranslation();
  const {incidentId, reportId} = route.params ?? {};
  const title = incidentId
    ? t('organisation.incidents.editTitle')
    : t('organisation.incidents.newTitle');

  function renderForm(organisation) {
    const formProps = {title, organisation};
    if (incidentId) {
      return <StoredIncidentForm incidentId={incidentId} {...formProps} />;
    }
    if (reportId) {
      return <ReportIncidentForm reportId={reportId} {...formProps} />;
    }
    return <IncidentForm {...formProps} />;
  }

  return <OrganisationLoader title={title}>{renderForm}</OrganisationLoader>;
}
