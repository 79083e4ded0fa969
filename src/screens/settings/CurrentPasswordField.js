import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/FormTextField';

export function CurrentPasswordField(fieldProps) {
  const {t} = useTranslation();

  return (
    <FormTextField
      name="password"
      label={t('settings.password.current')}
      rules={{required: t('common.validation.required')}}
      isPassword
      autoComplete="current-password"
      {...fieldProps}
    />
  );
}
