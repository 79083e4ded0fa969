import {useTranslation} from 'react-i18next';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useConfirm} from '../../hooks/useConfirm';
import {useUnblockAction} from '../../hooks/useUnblockAction';
import {useCreateBlockMutation} from '../../store/chatApi';
import {useIsBlocked} from './useIsBlocked';

export function useBlocking(member) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const isBlocked = useIsBlocked(member.id);
  const [createBlock] = useCreateBlockMutation();
  const blockAction = useAsyncAction(() => createBlock(member.id).unwrap());
  const unblockAction = useUnblockAction(member);

  async function confirmBlock() {
    const isConfirmed = await confirm({
      icon: 'cancel',
      title: t('chat.block.title', {name: member.name}),
      message: t('chat.block.message'),
      confirmLabel: t('chat.block.block'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await blockAction.run();
    }
  }

  return {isBlocked, confirmBlock, blockAction, unblockAction};
}
