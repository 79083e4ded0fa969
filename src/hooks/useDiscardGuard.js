import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/** Asks before the user leaves with unsaved input. Returns `closeScreen`, which leaves without asking. */
export function useDiscardGuard(hasUnsavedInput) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    const canLeave =
      isClosing.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen() {
    if (!isClosing.current) {
      isClosing.current = true;
      navigation.goBack();
    }
  };
}
