import {colors} from '../../../theme';

/** Returns the Chip props for a user's suspension and role, in that order. A citizen has none. */
export function getUserChips(t, {isSuspended, role}) {
  return [
    isSuspended && {
      label: t('admin.users.suspended'),
      icon: 'account-cancel-outline',
      color: colors.error,
    },
    role === 'admin' && {
      label: t('admin.users.admin'),
      icon: 'shield-check-outline',
      color: colors.primary,
    },
    role === 'authority' && {
      label: t('common.menu.organisation'),
      icon: 'domain',
      color: colors.secondary,
    },
  ].filter(Boolean);
}
