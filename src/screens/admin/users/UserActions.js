import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextButton} from '../../../components/TextButton';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {
  useReinstateUserMutation,
  useSetAdminRoleMutation,
} from '../../../store/adminApi';
import {colors} from '../../../theme';
import {ActionButton} from '../ActionButton';
import {AUDIT_ACTIONS} from '../audit/auditActions';
import {SuspensionSheet} from './SuspensionSheet';

export function UserActions({user}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [reinstateUser] = useReinstateUserMutation();
  const [setAdminRole] = useSetAdminRoleMutation();
  const {id: userId, displayName: name, isSuspended} = user;
  const isAdmin = user.role === 'admin';
  const roleAction = isAdmin ? 'adminRevoked' : 'adminGranted';

  async function toggleAdminRole() {
    await setAdminRole({userId, isAdmin: !isAdmin}).unwrap();
    showSnackbar(t(`admin.audit.actions.${roleAction}`));
  }

  async function endSuspension() {
    await reinstateUser({userId}).unwrap();
    showSnackbar(t('admin.audit.actions.userReinstated'));
  }

  return (
    <>
      {(isAdmin || !isSuspended) && (
        // The key discards a slow attempt, whose retry would otherwise toggle the role back.
        <ActionButton
          key={roleAction}
          icon={AUDIT_ACTIONS[roleAction].icon}
          label={t(`admin.users.roleButtons.${roleAction}`)}
          confirmation={{
            title: t(`admin.users.roleQuestions.${roleAction}`, {name}),
            message: t(`admin.users.roleHelp.${roleAction}`),
            isDestructive: isAdmin,
          }}
          perform={toggleAdminRole}
        />
      )}
      {isSuspended ? (
        <ActionButton
          variant="primary"
          icon="account-check-outline"
          label={t('admin.users.reinstate')}
          perform={endSuspension}
        />
      ) : (
        <TextButton
          icon="account-cancel-outline"
          color={colors.error}
          label={t('admin.users.suspend')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      {isSheetVisible && (
        <SuspensionSheet
          userId={userId}
          onDismiss={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
