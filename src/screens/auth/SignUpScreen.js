import {MIN_PASSWORD_LENGTH} from '@tidypin/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useCreateAccountMutation} from '../../store/accountsApi';
import {setPendingProfile} from '../../store/sessionSlice';
import {getNewPasswordRules} from '../../utils/validationRules';
import {EmailField} from './EmailField';
import {ProfileFields} from './ProfileFields';
import {useProfileDefaults} from './useProfileDefaults';

/** Creates the Auth account. CompleteProfileScreen then takes over and stores the pending profile. */
export function SignUpScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const profileDefaults = useProfileDefaults();
  const {control, handleSubmit, setFocus, formState} = useForm({
    defaultValues: {email: '', password: '', ...profileDefaults},
  });
  const [createAccount] = useCreateAccountMutation();
  useDiscardGuard(formState.isDirty);

  const action = useAsyncAction(async ({email, password, ...profile}) => {
    dispatch(setPendingProfile(profile));
    try {
      await createAccount({email, password}).unwrap();
    } catch (error) {
      // This name and consent must not be applied to an account that signs in later.
      dispatch(setPendingProfile(null));
      throw error;
    }
  });

  return (
    <Screen
      title={t('auth.createAccount')}
      footer={
        <SubmitButton
          action={action}
          label={t('auth.signUp')}
          onPress={handleSubmit(action.run)}
        />
      }>
      <ScrollContent>
        <EmailField
          control={control}
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('auth.password')}
          hint={t('common.validation.passwordLength', {
            min: MIN_PASSWORD_LENGTH,
          })}
          rules={getNewPasswordRules(t)}
          isPassword
          autoComplete="new-password"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('displayName')}
        />
        <ProfileFields control={control} />
      </ScrollContent>
    </Screen>
  );
}
