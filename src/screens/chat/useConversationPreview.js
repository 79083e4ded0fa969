import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectSendAttemptId} from '../../store/chatSlice';
import {
  selectMessageDraft,
  selectUnsentMessages,
} from '../../store/outboxSlice';
import {colors} from '../../theme';
import {useIsBlocked} from './useIsBlocked';

function selectHasFailedMessage(state, {id, lastMessage}) {
  return selectUnsentMessages(state).some(
    message =>
      message.conversationId === id &&
      message.id !== lastMessage.id &&
      !selectSendAttemptId(state, message.id),
  );
}

/** Returns the `{text, color?}` under a conversation's name in the chat list. */
export function useConversationPreview(conversation, memberId) {
  const {t} = useTranslation();
  const isBlocked = useIsBlocked(memberId);
  const draft = useSelector(state =>
    selectMessageDraft(state, conversation.id).trim(),
  );
  const hasFailedMessage = useSelector(state =>
    selectHasFailedMessage(state, conversation),
  );
  const {senderId, text} = conversation.lastMessage;

  if (isBlocked) {
    return {text: t('chat.list.blocked')};
  }
  if (hasFailedMessage) {
    return {text: t('chat.message.notDelivered'), color: colors.error};
  }
  if (draft) {
    return {text: t('chat.list.draft', {text: draft}), color: colors.warning};
  }
  return {text: senderId === memberId ? text : t('chat.list.own', {text})};
}
