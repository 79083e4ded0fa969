import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {useIsSlow} from '../../hooks/useIsSlow';
import {useServices} from '../../hooks/useServices';
import {signOutAccount} from '../../services/firebase/accounts';
import {selectIsOnline} from '../../store/deviceSlice';
import {
  selectIsProfileMissing,
  selectPendingProfile,
} from '../../store/sessionSlice';
import {colors, spacing} from '../../theme';
import {CompleteProfileForm} from './CompleteProfileForm';
import {Logo} from './Logo';

/** Waits for a signed-in user's profile, and shows the profile form if they have none. */
export function CompleteProfileScreen() {
  const {t} = useTranslation();
  const {firebase} = useServices();
  const isOnline = useSelector(selectIsOnline);
  const needsProfile = useSelector(
    state =>
      selectIsProfileMissing(state) || selectPendingProfile(state) !== null,
  );
  const isSlow = useIsSlow(!needsProfile);
  const signOut = () => signOutAccount(firebase);

  if (needsProfile) {
    return <CompleteProfileForm onSignOut={signOut} />;
  }
  return (
    <View style={styles.container}>
      <Logo />
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.primary}
      />
      {(isSlow || !isOnline) && (
        <Banner
          tone="warning"
          message={isOnline ? t('common.slow') : t('errors.offline')}
          actionLabel={t('common.signOut')}
          onAction={signOut}
          style={styles.banner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  banner: {alignSelf: 'stretch'},
});
