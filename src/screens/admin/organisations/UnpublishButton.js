import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {useUnpublishOrganisationMutation} from '../../../store/adminApi';
import {ActionButton} from '../ActionButton';

export function UnpublishButton({orgId}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [unpublishOrganisation] = useUnpublishOrganisationMutation();

  async function submitRequest() {
    await unpublishOrganisation({orgId}).unwrap();
    showSnackbar(t('admin.audit.actions.organisationUnpublished'));
  }

  return (
    <ActionButton
      icon="map-marker-off-outline"
      label={t('admin.organisations.unpublish')}
      confirmation={{
        title: t('admin.organisations.unpublishTitle'),
        message: t('admin.organisations.unpublishHelp'),
        isDestructive: true,
      }}
      perform={submitRequest}
    />
  );
}
