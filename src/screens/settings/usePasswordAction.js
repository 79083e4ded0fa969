import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {classifyError} from '../../utils/errors';

/** A useAsyncAction that reports a wrong password at the form's CurrentPasswordField. */
export function usePasswordAction(form, perform) {
  const {t} = useTranslation();

  return useAsyncAction(async values => {
    try {
      await perform(values);
    } catch (error) {
      if (classifyError(error).reason !== 'wrong-credentials') {
        throw error;
      }
      form.setError(
        'password',
        {message: t('settings.password.wrong')},
        {shouldFocus: true},
      );
    }
  });
}
