import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AbuseReasonGroup} from '../../../components/AbuseReasonGroup';
import {CheckboxRow} from '../../../components/CheckboxRow';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {SubmitButton} from '../../../components/SubmitButton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSnackbar} from '../../../hooks/useSnackbar';
import {useModerateTargetMutation} from '../../../store/adminApi';
import {getActionOptions} from './getActionOptions';

/** `target` is `{targetType, targetId, conversationId?}`. The sheet is visible while it is mounted. */
export function ModerationSheet({
  target,
  reportStatus,
  defaultReason = null,
  onDismiss,
}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [reason, setReason] = useState(defaultReason);
  const [selection, setSelection] = useState({});
  const [moderateTarget] = useModerateTargetMutation();
  const options = getActionOptions(t, target.targetType, reportStatus);
  const actions = options
    .map(({value}) => value)
    .filter(value => selection[value]);

  const action = useAsyncAction(async () => {
    const {appliedActions} = await moderateTarget({
      ...target,
      actions,
      reason,
    }).unwrap();
    onDismiss();
    showSnackbar(
      appliedActions.length === actions.length
        ? t('admin.moderation.applied')
        : t('admin.moderation.partlyApplied'),
    );
  });

  return (
    <Sheet
      isVisible
      title={t('admin.moderation.takeAction')}
      onDismiss={onDismiss}
      footer={
        <SubmitButton
          action={action}
          variant="danger"
          label={t('admin.moderation.apply')}
          isDisabled={!reason || actions.length === 0}
        />
      }>
      <RowGroup>
        {options.map(({value, title, description}) => (
          <CheckboxRow
            key={value}
            title={title}
            description={description}
            value={actions.includes(value)}
            onChange={isSelected =>
              setSelection({...selection, [value]: isSelected})
            }
          />
        ))}
      </RowGroup>
      <AbuseReasonGroup
        title={t('admin.moderation.reason')}
        targetType={target.targetType}
        isCleaned={reportStatus === 'cleaned'}
        value={reason}
        onChange={setReason}
      />
    </Sheet>
  );
}
