import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {subscribeToConversations} from '../services/firebase/conversations';
import {
  selectChat,
  setConversations,
  setConversationsError,
} from '../store/chatSlice';
import {dispatchForUser, selectUserId} from '../store/sessionSlice';
import {classifyError} from '../utils/errors';
import {subscribeWithRetry} from '../utils/subscribeWithRetry';
import {useServices} from './useServices';

/** Mirrors the user's latest conversations into the store, for the chat list and the unread badges. */
export function useConversationSync() {
  const {firebase} = useServices();
  const dispatch = useDispatch();
  const userId = useSelector(selectUserId);
  const maxCount = useSelector(state => selectChat(state).maxCount);
  const attemptId = useSelector(state => selectChat(state).attemptId);

  useEffect(
    () =>
      subscribeWithRetry(
        observer =>
          subscribeToConversations(firebase, {userId, maxCount}, observer),
        {
          onData: conversations =>
            dispatch(dispatchForUser(userId, setConversations(conversations))),
          onError: error =>
            dispatch(
              dispatchForUser(
                userId,
                setConversationsError(classifyError(error)),
              ),
            ),
        },
      ),
    [firebase, dispatch, userId, maxCount, attemptId],
  );
}
