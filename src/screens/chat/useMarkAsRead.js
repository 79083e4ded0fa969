import {useIsFocused} from '@react-navigation/native';
import {getNotificationId} from '@tidypin/domain';
import {useCallback, useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useIsAppVisible} from '../../hooks/useIsAppVisible';
import {useServices} from '../../hooks/useServices';
import {useSubscription} from '../../hooks/useSubscription';
import {subscribeToConversation} from '../../services/firebase/conversations';
import {useClearUnreadCountMutation} from '../../store/chatApi';
import {closeConversation, openConversation} from '../../store/chatSlice';
import {selectIsOnline} from '../../store/deviceSlice';
import {selectIsSuspended} from '../../store/selectIsSuspended';
import {selectUserId} from '../../store/sessionSlice';

function useSuppressNotifications(conversationId, isVisible) {
  const {notifications} = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    dispatch(openConversation(conversationId));
    notifications.cancelNotification(
      getNotificationId({type: 'message', targetId: conversationId}),
    );
    return () => {
      dispatch(closeConversation(conversationId));
    };
  }, [notifications, dispatch, conversationId, isVisible]);
}

function useClearUnreadCount(conversationId, isVisible) {
  const userId = useSelector(selectUserId);
  const canWrite = useSelector(
    state => selectIsOnline(state) && !selectIsSuspended(state),
  );
  const [clearUnreadCount, {error}] = useClearUnreadCountMutation();
  const {data: conversation} = useSubscription(
    useCallback(
      (firebase, observer) =>
        subscribeToConversation(firebase, conversationId, observer),
      [conversationId],
    ),
  );
  // A refused write restores the count, which would otherwise repeat the write without end.
  const isRefused = error?.reason === 'permission-denied';
  const shouldClear =
    isVisible && canWrite && !isRefused && conversation?.unread[userId] > 0;

  useEffect(() => {
    if (shouldClear) {
      clearUnreadCount(conversation.id);
    }
  }, [clearUnreadCount, conversation, shouldClear]);
}

/** While the thread's messages are on screen, it has no unread count and no notification. */
export function useMarkAsRead(conversationId, isLoaded) {
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  const isVisible = isLoaded && isFocused && isAppVisible;

  useSuppressNotifications(conversationId, isVisible);
  useClearUnreadCount(conversationId, isVisible);
}
