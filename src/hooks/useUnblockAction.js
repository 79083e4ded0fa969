import {useTranslation} from 'react-i18next';
import {useDeleteBlockMutation} from '../store/chatApi';
import {useAsyncAction} from './useAsyncAction';
import {useSnackbar} from './useSnackbar';

export function useUnblockAction({id, name}) {
  const {t} = useTranslation();
  const showSnackbar = useSnackbar();
  const [deleteBlock] = useDeleteBlockMutation();

  return useAsyncAction(async () => {
    await deleteBlock(id).unwrap();
    showSnackbar(t('chat.block.removed', {name}));
  });
}
