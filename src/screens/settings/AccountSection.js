import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ActionBanner} from '../../components/ActionBanner';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useConfirm} from '../../hooks/useConfirm';
import {signOut} from '../../store/accountThunks';
import {selectQueueItemCount} from '../../store/queue';
import {colors} from '../../theme';

export function AccountSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsentCount = useSelector(selectQueueItemCount);
  const signOutAction = useAsyncAction(() => dispatch(signOut()));

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      icon: 'logout',
      title: t('settings.signOut.title'),
      message:
        unsentCount > 0
          ? t('settings.signOut.unsent', {count: unsentCount})
          : t('settings.signOut.message'),
      confirmLabel: t('common.signOut'),
    });
    if (isConfirmed) {
      await signOutAction.run();
    }
  }

  return (
    <>
      <RowGroup title={t('settings.sections.account')}>
        <ListRow
          icon="account-cancel-outline"
          title={t('settings.blocks.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="lock-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('settings.export.title')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon="logout"
          title={t('common.signOut')}
          end={false}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="delete-outline"
          iconColor={colors.error}
          title={t('settings.deletion.title')}
          titleColor={colors.error}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <ActionBanner action={signOutAction} />
    </>
  );
}
