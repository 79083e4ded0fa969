import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {useOwnOrganisation} from '../../../hooks/useOwnOrganisation';

/** Shown to the members of orgId, while it is verified. */
export function EditButton({orgId, onPress}) {
  const {t} = useTranslation();
  const organisation = useOwnOrganisation().data;

  if (organisation?.id !== orgId || !organisation.verified) {
    return null;
  }
  return (
    <IconButton
      icon="pencil-outline"
      label={t('common.edit')}
      onPress={onPress}
    />
  );
}
