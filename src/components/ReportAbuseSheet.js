import {useTranslation} from 'react-i18next';
import {useFlagAbuseMutation} from '../store/flagsApi';
import {colors} from '../theme';
import {AbuseReasonSheet} from './AbuseReasonSheet';
import {AppText} from './AppText';

/** Flags a report, a message or a user. conversationId is for a message, and isCleaned for a report. */
export function ReportAbuseSheet({
  isVisible,
  onDismiss,
  targetType,
  targetId,
  conversationId,
  isCleaned,
}) {
  const {t} = useTranslation();
  const [flagAbuse] = useFlagAbuseMutation();
  const isMessage = targetType === 'message';

  async function submitFlag(reason) {
    await flagAbuse({
      targetType,
      targetId,
      reason,
      ...(isMessage && {conversationId}),
    }).unwrap();
    return t('admin.flag.sent');
  }

  if (!isVisible) {
    return null;
  }
  return (
    <AbuseReasonSheet
      title={t('admin.flag.title')}
      targetType={targetType}
      isCleaned={isCleaned}
      button={{icon: 'flag-outline', label: t('admin.flag.send')}}
      onSubmit={submitFlag}
      onDismiss={onDismiss}>
      <AppText color={colors.textMuted}>
        {isMessage ? t('admin.flag.messageHelp') : t('admin.flag.help')}
      </AppText>
    </AbuseReasonSheet>
  );
}
