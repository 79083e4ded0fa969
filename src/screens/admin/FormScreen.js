import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useSnackbar} from '../../hooks/useSnackbar';

/** An editor with a Save button. It closes once onSave(values) resolves, then calls onClosed. */
export function FormScreen({title, form, onSave, onClosed, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const {isDirty} = useFormState({control: form.control});
  const closeScreen = useDiscardGuard(isDirty);
  const [isEditedSinceSave, setIsEditedSinceSave] = useState(false);

  useEffect(() => {
    const {unsubscribe} = form.watch(() => setIsEditedSinceSave(true));
    return unsubscribe;
  }, [form]);

  const action = useAsyncAction(async values => {
    setIsEditedSinceSave(false);
    await onSave(values);
    showSnackbar(t('admin.saved'));
    // The user may have left during the request.
    if (navigation.isFocused()) {
      closeScreen();
      onClosed?.();
    }
  });

  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          // A refusal concerns the values that were sent.
          action={isEditedSinceSave ? {...action, error: null} : action}
          label={t('common.save')}
          onPress={form.handleSubmit(action.run)}
        />
      }>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
