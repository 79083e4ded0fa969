import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../hooks/useConfirm';
import {useConfirmDiscard} from '../../hooks/useConfirmDiscard';
import {isBackAction} from '../../utils/isBackAction';

/**
 * Turns "back" into onPreviousStep, if there is one, and otherwise asks before work is lost.
 * Returns `closeScreen`, which leaves without asking.
 */
export function useImportExit({
  isImporting,
  isDone,
  hasChanges,
  onPreviousStep,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const isClosing = useRef(false);

  async function confirmExit() {
    if (isImporting) {
      return confirm({
        title: t('binImport.progress.stopTitle'),
        message: t('binImport.resumeHint'),
        confirmLabel: t('binImport.progress.stop'),
        cancelLabel: t('common.continue'),
        isDestructive: true,
      });
    }
    return !hasChanges || confirmDiscard();
  }

  usePreventRemove(!isDone, async ({data: {action}}) => {
    if (isClosing.current) {
      navigation.dispatch(action);
    } else if (onPreviousStep && isBackAction(action)) {
      onPreviousStep();
    } else if (await confirmExit()) {
      navigation.dispatch(action);
    }
  });

  return function closeScreen() {
    isClosing.current = true;
    navigation.popTo('BinImport');
  };
}
