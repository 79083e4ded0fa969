import {MAX_DISPLAY_NAME_LENGTH} from '@tidypin/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useUpdateProfileMutation} from '../../store/accountsApi';
import {selectProfile} from '../../store/sessionSlice';
import {getDisplayNameRules} from '../../utils/validationRules';

export function DisplayNameScreen() {
  const {t} = useTranslation();
  const profile = useSelector(selectProfile);
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {displayName: profile.displayName},
  });
  const closeScreen = useDiscardGuard(formState.isDirty);
  const [updateProfile] = useUpdateProfileMutation();

  const action = useAsyncAction(async ({displayName}) => {
    await updateProfile({displayName: displayName.trim()}).unwrap();
    closeScreen();
  });
  const submitForm = handleSubmit(action.run);

  return (
    <Screen
      title={t('common.displayName')}
      footer={
        <SubmitButton
          action={action}
          label={t('common.save')}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <FormTextField
          control={control}
          name="displayName"
          label={t('common.displayName')}
          hint={t('auth.displayNameHint')}
          rules={getDisplayNameRules(t)}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          autoFocus
          autoComplete="nickname"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
