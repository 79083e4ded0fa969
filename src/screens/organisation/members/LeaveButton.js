import {useTranslation} from 'react-i18next';
import {useLeaveOrganisationMutation} from '../../../store/organisationsApi';
import {ConfirmedButton} from '../ConfirmedButton';

/** `variant` is 'withdraw' for an application, 'dissolve' for the last member, or 'leave'. */
export function LeaveButton({variant, onLeft}) {
  const {t} = useTranslation();
  const [leaveOrganisation] = useLeaveOrganisationMutation();
  const label =
    variant === 'withdraw'
      ? t('organisation.leave.withdraw')
      : t('organisation.leave.label');

  async function endMembership() {
    await leaveOrganisation().unwrap();
    onLeft?.();
  }

  return (
    <ConfirmedButton
      icon="logout"
      label={label}
      question={{
        title: t(`organisation.leave.titles.${variant}`),
        message: t(`organisation.leave.messages.${variant}`),
        confirmLabel: label,
        isDestructive: true,
      }}
      perform={endMembership}
    />
  );
}
