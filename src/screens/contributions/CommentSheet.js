import {MAX_COMMENT_LENGTH} from '@tidypin/domain';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/FormTextField';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useConfirmDiscard} from '../../hooks/useConfirmDiscard';

export function CommentSheet({comment, onSave, onDismiss}) {
  const {t} = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const {
    control,
    handleSubmit,
    formState: {isDirty},
  } = useForm({defaultValues: {comment}});

  const action = useAsyncAction(async values => {
    await onSave(values.comment.trim());
    onDismiss();
  });

  async function handleDismiss() {
    if (!isDirty || (await confirmDiscard())) {
      onDismiss();
    }
  }

  return (
    <Sheet
      isVisible
      title={t('contributions.editComment')}
      onDismiss={handleDismiss}
      footer={
        <SubmitButton
          action={action}
          label={t('common.save')}
          onPress={handleSubmit(values => action.run(values))}
        />
      }>
      <FormTextField
        control={control}
        name="comment"
        label={t('contributions.comment')}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
