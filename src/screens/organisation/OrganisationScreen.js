import {useTranslation} from 'react-i18next';
import {useOwnOrganisation} from '../../hooks/useOwnOrganisation';
import {OrganisationIntro} from './application/OrganisationIntro';
import {DocumentLoader} from './DocumentLoader';
import {OrganisationTabs} from './OrganisationTabs';

export function OrganisationScreen() {
  const {t} = useTranslation();
  const query = useOwnOrganisation();

  if (query.data === null) {
    return <OrganisationIntro />;
  }
  return (
    <DocumentLoader title={t('common.menu.organisation')} query={query}>
      {organisation => (
        <OrganisationTabs key={organisation.id} organisation={organisation} />
      )}
    </DocumentLoader>
  );
}
