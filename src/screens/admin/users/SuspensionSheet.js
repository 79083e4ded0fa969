import {useTranslation} from 'react-i18next';
import {AbuseReasonSheet} from '../../../components/AbuseReasonSheet';
import {AppText} from '../../../components/AppText';
import {useSuspendUserMutation} from '../../../store/adminApi';
import {colors} from '../../../theme';

export function SuspensionSheet({userId, onDismiss}) {
  const {t} = useTranslation();
  const [suspendUser] = useSuspendUserMutation();

  async function submitSuspension(reason) {
    await suspendUser({userId, reason}).unwrap();
    return t('admin.moderation.applied');
  }

  return (
    <AbuseReasonSheet
      title={t('admin.users.suspend')}
      targetType="user"
      reasonsTitle={t('admin.moderation.reason')}
      button={{variant: 'danger', label: t('admin.moderation.apply')}}
      onSubmit={submitSuspension}
      onDismiss={onDismiss}>
      <AppText color={colors.textMuted}>
        {t('admin.moderation.suspendHelp')}
      </AppText>
    </AbuseReasonSheet>
  );
}
