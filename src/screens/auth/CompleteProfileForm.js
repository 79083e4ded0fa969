import {useEffect, useEffectEvent} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppText} from '../../components/AppText';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useWrappableEmail} from '../../hooks/useWrappableEmail';
import {useCreateProfileMutation} from '../../store/accountsApi';
import {selectEmail, selectPendingProfile} from '../../store/sessionSlice';
import {colors} from '../../theme';
import {ProfileFields} from './ProfileFields';
import {useProfileDefaults} from './useProfileDefaults';

export function CompleteProfileForm({onSignOut}) {
  const {t, i18n} = useTranslation();
  const email = useWrappableEmail(useSelector(selectEmail));
  const pendingProfile = useSelector(selectPendingProfile);
  const profileDefaults = useProfileDefaults();
  const {control, handleSubmit} = useForm({
    defaultValues: pendingProfile ?? profileDefaults,
  });
  const [createProfile] = useCreateProfileMutation();
  const action = useAsyncAction(profile =>
    createProfile({...profile, language: i18n.language}).unwrap(),
  );

  const submitPendingProfile = useEffectEvent(() => {
    if (pendingProfile) {
      action.run(pendingProfile);
    }
  });
  useEffect(() => submitPendingProfile(), []);

  return (
    <Screen
      header={
        <Header
          title={t('auth.profile.title')}
          start={
            <IconButton
              icon="logout"
              label={t('common.signOut')}
              onPress={onSignOut}
            />
          }
        />
      }
      footer={
        <SubmitButton
          action={action}
          label={t('common.continue')}
          onPress={handleSubmit(action.run)}
        />
      }>
      <ScrollContent>
        <AppText color={colors.textMuted}>
          {t('auth.profile.help', {email})}
        </AppText>
        <ProfileFields control={control} />
      </ScrollContent>
    </Screen>
  );
}
