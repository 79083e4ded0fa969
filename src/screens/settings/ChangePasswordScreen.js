import {MIN_PASSWORD_LENGTH} from '@tidypin/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SubmitButton} from '../../components/SubmitButton';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useSnackbar} from '../../hooks/useSnackbar';
import {useChangePasswordMutation} from '../../store/settingsApi';
import {getNewPasswordRules} from '../../utils/validationRules';
import {CurrentPasswordField} from './CurrentPasswordField';
import {usePasswordAction} from './usePasswordAction';

export function ChangePasswordScreen() {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const form = useForm({defaultValues: {password: '', newPassword: ''}});
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const [changePassword] = useChangePasswordMutation();

  const action = usePasswordAction(form, async passwords => {
    await changePassword(passwords).unwrap();
    closeScreen();
    showSnackbar(t('settings.password.changed'));
  });
  const submitForm = form.handleSubmit(action.run);

  return (
    <Screen
      title={t('settings.password.title')}
      footer={
        <SubmitButton
          action={action}
          label={t('common.save')}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <CurrentPasswordField
          control={form.control}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label={t('settings.password.new')}
          hint={t('common.validation.passwordLength', {
            min: MIN_PASSWORD_LENGTH,
          })}
          rules={getNewPasswordRules(t)}
          isPassword
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
