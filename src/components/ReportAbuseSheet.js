import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useSnackbar} from '../hooks/useSnackbar';
import {useFlagAbuseMutation} from '../store/flagsApi';
import {colors} from '../theme';
import {AbuseReasonGroup} from './AbuseReasonGroup';
import {AppText} from './AppText';
import {Sheet} from './Sheet';
import {SubmitButton} from './SubmitButton';

function AbuseForm({
  onDismiss,
  targetType,
  targetId,
  conversationId,
  isCleaned,
}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [reason, setReason] = useState(null);
  const [flagAbuse] = useFlagAbuseMutation();
  const isMessage = targetType === 'message';

  const action = useAsyncAction(async () => {
    await flagAbuse({
      targetType,
      targetId,
      reason,
      ...(isMessage && {conversationId}),
    }).unwrap();
    onDismiss();
    showSnackbar(t('admin.flag.sent'));
  });

  return (
    <Sheet
      isVisible
      title={t('admin.flag.title')}
      onDismiss={onDismiss}
      footer={
        <SubmitButton
          action={action}
          icon="flag-outline"
          label={t('admin.flag.send')}
          isDisabled={!reason}
        />
      }>
      <AppText color={colors.textMuted}>
        {isMessage ? t('admin.flag.messageHelp') : t('admin.flag.help')}
      </AppText>
      <AbuseReasonGroup
        targetType={targetType}
        isCleaned={isCleaned}
        value={reason}
        onChange={setReason}
      />
    </Sheet>
  );
}

/** Flags a report, a message or a user. The form is mounted on each opening, so it starts empty. */
export function ReportAbuseSheet({isVisible, ...formProps}) {
  return isVisible ? <AbuseForm {...formProps} /> : null;
}
