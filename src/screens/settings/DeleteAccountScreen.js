import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {CheckboxRow} from '../../components/CheckboxRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SubmitButton} from '../../components/SubmitButton';
import {useConfirm} from '../../hooks/useConfirm';
import {useSnackbar} from '../../hooks/useSnackbar';
import {deleteAccount} from '../../store/accountThunks';
import {CurrentPasswordField} from './CurrentPasswordField';
import {DeletionSummary} from './DeletionSummary';
import {usePasswordAction} from './usePasswordAction';

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const form = useForm({
    defaultValues: {password: '', shouldRemoveContent: false},
  });
  const {field: contentField} = useController({
    control: form.control,
    name: 'shouldRemoveContent',
  });

  const action = usePasswordAction(form, async values => {
    await dispatch(deleteAccount(values));
    showSnackbar(t('settings.deletion.done'));
  });

  async function confirmDeletion(values) {
    const isConfirmed = await confirm({
      icon: 'delete-outline',
      title: t('settings.deletion.confirmTitle'),
      // On a small screen the checkbox can be out of view, so the dialog repeats its effect.
      message: values.shouldRemoveContent
        ? t('settings.deletion.confirmContentRemoved')
        : t('settings.deletion.confirmContentKept'),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await action.run(values);
    }
  }

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <>
          <CurrentPasswordField control={form.control} returnKeyType="done" />
          <SubmitButton
            action={action}
            variant="danger"
            label={t('settings.deletion.submit')}
            onPress={form.handleSubmit(confirmDeletion)}
          />
        </>
      }>
      <ScrollContent>
        <DeletionSummary />
        <RowGroup>
          <CheckboxRow
            title={t('settings.deletion.removeContent')}
            description={t('settings.deletion.removeContentHelp')}
            value={contentField.value}
            onChange={contentField.onChange}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
