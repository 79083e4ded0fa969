import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {ORGANISATION_STATUS_APPEARANCES} from '../../../components/OrganisationStatusChip';
import {ApplicationSummary} from './ApplicationSummary';

/** Stands in for each tab of a pending, rejected or revoked organisation. */
export function UnverifiedTab({
  organisation,
  isApplicationVisible,
  onShowApplication,
}) {
  const {t} = useTranslation();
  const {status} = organisation;

  if (isApplicationVisible) {
    return <ApplicationSummary organisation={organisation} />;
  }
  return (
    <EmptyState
      {...ORGANISATION_STATUS_APPEARANCES[status]}
      title={t(`organisation.statuses.${status}`)}
      message={t(`organisation.statusHelp.${status}`)}
      actionLabel={t('organisation.application.view')}
      onAction={onShowApplication}
    />
  );
}
