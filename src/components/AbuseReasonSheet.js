import {ABUSE_REASONS} from '@tidypin/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useSnackbar} from '../hooks/useSnackbar';
import {colors} from '../theme';
import {RadioGroup} from './RadioGroup';
import {Sheet} from './Sheet';
import {SubmitButton} from './SubmitButton';

export const ABUSE_REASON_ICONS = {
  notLitter: 'image-off-outline',
  offensive: 'alert-octagon-outline',
  personalInformation: 'card-account-details-outline',
  noLongerThere: 'map-marker-off-outline',
  notCleaned: 'broom',
  spam: 'bullhorn-outline',
};

/**
 * Asks for one of targetType's abuse reasons, below `children`, and is visible while mounted.
 * onSubmit(reason) resolves to the snackbar's message. `button` holds the props of its Button.
 */
export function AbuseReasonSheet({
  title,
  reasonsTitle,
  targetType,
  isCleaned,
  defaultReason = null,
  button,
  onSubmit,
  onDismiss,
  children,
}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [selectedReason, setSelectedReason] = useState(defaultReason);
  const excludedReason = isCleaned ? 'noLongerThere' : 'notCleaned';
  const reasons = ABUSE_REASONS[targetType].filter(
    reason => reason !== excludedReason,
  );

  const action = useAsyncAction(async () => {
    const message = await onSubmit(selectedReason);
    onDismiss();
    showSnackbar(message);
  });

  return (
    <Sheet
      isVisible
      title={title}
      onDismiss={onDismiss}
      footer={
        <SubmitButton
          {...button}
          action={action}
          isDisabled={button.isDisabled || !reasons.includes(selectedReason)}
        />
      }>
      {children}
      <RadioGroup
        title={reasonsTitle}
        options={reasons.map(reason => ({
          value: reason,
          label: t(`admin.reasons.${reason}`),
          icon: ABUSE_REASON_ICONS[reason],
          iconColor: colors.textMuted,
        }))}
        value={selectedReason}
        onChange={setSelectedReason}
      />
    </Sheet>
  );
}
