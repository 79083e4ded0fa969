import {useTranslation} from 'react-i18next';
import {useDocumentQueryState} from '../../../hooks/useDocumentQueryState';
import {useGetBinQuery} from '../../../store/mapApi';
import {DocumentLoader} from '../DocumentLoader';
import {OrganisationLoader} from '../OrganisationLoader';
import {BinForm} from './BinForm';

function StoredBinForm({binId, ...formProps}) {
  const query = useDocumentQueryState(useGetBinQuery(binId), 'bins', binId);

  return (
    <DocumentLoader title={formProps.title} query={query}>
      {bin => <BinForm bin={bin} {...formProps} />}
    </DocumentLoader>
  );
}

export function BinFormScreen({route}) {
  const {t} = useTranslation();
  const binId = route.params?.binId;
  const title = binId
    ? t('organisation.bins.editTitle')
    : t('organisation.bins.newTitle');

  return (
    <OrganisationLoader title={title}>
      {organisation =>
        binId ? (
          <StoredBinForm
            title={title}
            organisation={organisation}
            binId={binId}
          />
        ) : (
          <BinForm title={title} organisation={organisation} />
        )
      }
    </OrganisationLoader>
  );
}
