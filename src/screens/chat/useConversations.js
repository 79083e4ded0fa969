import {useDispatch, useSelector} from 'react-redux';
import {useIsSlow} from '../../hooks/useIsSlow';
import {
  loadMoreConversations,
  refetchConversations,
  selectChat,
} from '../../store/chatSlice';
import {selectIsOnline} from '../../store/deviceSlice';

/** Returns what useConversationSync has stored, as the `query` that QueryList renders. */
export function useConversations() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const chat = useSelector(selectChat);
  const isFetching = isOnline && chat.isFetching;
  const isSlow = useIsSlow(isFetching, chat.attemptId);

  return {
    // Offline, neither a row's name nor its thread could be loaded.
    data: isOnline ? chat.conversations : undefined,
    error: chat.error,
    isOffline: !isOnline,
    isFetching,
    isSlow,
    hasNextPage: chat.hasNextPage,
    loadNextPage: () => dispatch(loadMoreConversations()),
    refetch: () => dispatch(refetchConversations()),
  };
}
