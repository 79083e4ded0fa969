import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/FormTextField';
import {getEmailRules} from '../../utils/validationRules';

export function EmailField(fieldProps) {
  const {t} = useTranslation();

  return (
    <FormTextField
      name="email"
      label={t('auth.email')}
      rules={getEmailRules(t)}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...fieldProps}
    />
  );
}
