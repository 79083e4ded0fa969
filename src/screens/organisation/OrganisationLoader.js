import {useTranslation} from 'react-i18next';
import {useOwnOrganisation} from '../../hooks/useOwnOrganisation';
import {DocumentLoader} from './DocumentLoader';

/** Renders `children(organisation)` for as long as the user is a member. */
export function OrganisationLoader({title, children}) {
  const {t} = useTranslation();
  const query = useOwnOrganisation();

  return (
    <DocumentLoader
      title={title}
      query={query}
      missingTitle={t('organisation.errors.member-required')}>
      {children}
    </DocumentLoader>
  );
}
