import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useWrappableEmail} from '../../hooks/useWrappableEmail';
import {useSendPasswordResetMutation} from '../../store/accountsApi';
import {colors} from '../../theme';
import {EmailField} from './EmailField';

export function ResetPasswordScreen({navigation, route}) {
  const {t, i18n} = useTranslation();
  const {control, handleSubmit} = useForm({
    defaultValues: {email: route.params?.email ?? ''},
  });
  const [recipientEmail, setRecipientEmail] = useState(null);
  const recipientText = useWrappableEmail(recipientEmail);
  const [sendPasswordReset] = useSendPasswordResetMutation();
  const action = useAsyncAction(async ({email}) => {
    await sendPasswordReset({email, language: i18n.language}).unwrap();
    setRecipientEmail(email.trim());
  });
  const submitForm = handleSubmit(action.run);

  if (recipientEmail) {
    return (
      <Screen title={t('auth.reset.title')}>
        <EmptyState
          icon="email-check-outline"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', {email: recipientText})}
          actionLabel={t('auth.reset.backToSignIn')}
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('auth.reset.title')}
      footer={
        <SubmitButton
          action={action}
          label={t('auth.reset.send')}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <AppText color={colors.textMuted}>{t('auth.reset.help')}</AppText>
        <EmailField
          control={control}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
