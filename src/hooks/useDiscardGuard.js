import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmDiscard} from './useConfirmDiscard';

/** Asks before the user leaves with unsaved input. Returns `closeScreen`, which leaves without asking. */
export function useDiscardGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isClosing = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (isClosing.current || (await confirmDiscard())) {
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
