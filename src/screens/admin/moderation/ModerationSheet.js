import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AbuseReasonSheet} from '../../../components/AbuseReasonSheet';
import {CheckboxRow} from '../../../components/CheckboxRow';
import {RowGroup} from '../../../components/RowGroup';
import {useModerateTargetMutation} from '../../../store/adminApi';
import {getActionOptions} from './getActionOptions';

/** `target` is `{targetType, targetId, conversationId?}`. The sheet is visible while it is mounted. */
export function ModerationSheet({
  target,
  reportStatus,
  defaultReason,
  onDismiss,
}) {
  const {t} = useTranslation();
  const [selection, setSelection] = useState({});
  const [moderateTarget] = useModerateTargetMutation();
  const options = getActionOptions(t, target.targetType, reportStatus);
  const actions = options
    .map(({value}) => value)
    .filter(value => selection[value]);

  async function submitActions(reason) {
    const {appliedActions} = await moderateTarget({
      ...target,
      actions,
      reason,
    }).unwrap();
    return appliedActions.length === actions.length
      ? t('admin.moderation.applied')
      : t('admin.moderation.partlyApplied');
  }

  return (
    <AbuseReasonSheet
      title={t('admin.moderation.takeAction')}
      reasonsTitle={t('admin.moderation.reason')}
      targetType={target.targetType}
      isCleaned={reportStatus === 'cleaned'}
      defaultReason={defaultReason}
      button={{
        variant: 'danger',
        label: t('admin.moderation.apply'),
        isDisabled: actions.length === 0,
      }}
      onSubmit={submitActions}
      onDismiss={onDismiss}>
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
    </AbuseReasonSheet>
  );
}
