import {useTranslation} from 'react-i18next';
import {useSnackbar} from '../../hooks/useSnackbar';
import {translateError} from '../../i18n/translateError';
import {useUpdateProfileMutation} from '../../store/accountsApi';

/** For settings without a Save button. Firestore shows the change at once and reverts a refused one. */
export function useSaveProfile() {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [updateProfile] = useUpdateProfileMutation();

  return async function saveProfile(fields) {
    const {error} = await updateProfile(fields);
    if (error) {
      showSnackbar(translateError(t, error));
    }
  };
}
