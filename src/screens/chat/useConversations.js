import {useDispatch, useSelector} from 'react-redux';
import {useIsSlow} from '../../hooks/useIsSlow';
import {
  loadMoreConversations,
  refetchConversations,
  selectChat,
} from '../../store/chatSlice';
import {selectIsOnline} from '../../store/deviceSlice';
import {selectUnsentMessages} from '../../store/outboxSlice';
import {removeDuplicates} from '../../utils/removeDuplicates';

/** The server has no conversation until its first message arrives, so an unsent one gets a row here. */
function addUnsentConversations(conversations, unsentMessages) {
  const unsentConversations = unsentMessages
    .filter(
      message => !conversations.some(({id}) => id === message.conversationId),
    )
    .map(({conversationId, senderId, text, sentAt}) => ({
      id: conversationId,
      lastMessage: {senderId, text},
      lastMessageAt: sentAt,
      unread: {[senderId]: 0},
    }));
  return [
    ...removeDuplicates(unsentConversations, ({id}) => id),
    ...conversations,
  ];
}

/** Returns what useConversationSync has stored, as the `query` that QueryList renders. */
export function useConversations() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const chat = useSelector(selectChat);
  const unsentMessages = useSelector(selectUnsentMessages);
  const isFetching = isOnline && chat.isFetching;
  const isSlow = useIsSlow(isFetching, chat.attemptId);

  return {
    // Offline, neither a row's name nor its thread could be loaded.
    data:
      isOnline && chat.conversations
        ? addUnsentConversations(chat.conversations, unsentMessages)
        : undefined,
    error: chat.error,
    isOffline: !isOnline,
    isFetching,
    isSlow,
    hasNextPage: chat.hasNextPage,
    loadNextPage: () => dispatch(loadMoreConversations()),
    refetch: () => dispatch(refetchConversations()),
  };
}
