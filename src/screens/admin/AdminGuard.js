import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {selectProfile} from '../../store/sessionSlice';
import {colors} from '../../theme';

/** Replaces an admin screen that is still open when its user is demoted or suspended. */
export function AdminGuard({children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const profile = useSelector(selectProfile);

  if (profile?.role === 'admin' && !profile.isSuspended) {
    return children;
  }
  return (
    <Screen title={t('common.menu.admin')}>
      <EmptyState
        icon="shield-lock-outline"
        color={colors.textMuted}
        title={
          profile?.isSuspended
            ? t('errors.account-suspended')
            : t('errors.admin-required')
        }
        actionLabel={t('common.menu.aroundMe')}
        onAction={() => navigation.popTo('Main', {screen: 'AroundMe'})}
      />
    </Screen>
  );
}
