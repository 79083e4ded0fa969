import {useCallback, useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSubscription} from '../../hooks/useSubscription';
import {subscribeToLatestMessages} from '../../services/firebase/messages';
import {useLazyGetMessagesBeforeQuery} from '../../store/chatApi';
import {
  removeUnsentMessage,
  selectUnsentMessages,
} from '../../store/outboxSlice';
import {appendOlderPage, mergeLatestPage} from './messagePages';

function includesMessage(messages, {id}) {
  return messages.some(message => message.id === id);
}

/** Puts this phone's unsent messages, marked isUnsent, before storedMessages. */
function useMessagesWithUnsent(conversationId, storedMessages) {
  const dispatch = useDispatch();
  const unsentMessages = useSelector(selectUnsentMessages);

  // The app can close between a message's arrival and its confirmation.
  useEffect(() => {
    unsentMessages
      .filter(message => includesMessage(storedMessages, message))
      .forEach(message => dispatch(removeUnsentMessage(message.id)));
  }, [dispatch, unsentMessages, storedMessages]);

  return useMemo(
    () =>
      unsentMessages
        .filter(
          message =>
            message.conversationId === conversationId &&
            !includesMessage(storedMessages, message),
        )
        .map(message => ({...message, isUnsent: true}))
        .concat(storedMessages),
    [conversationId, unsentMessages, storedMessages],
  );
}

/** Returns the `query` of a thread's messages, newest first, and the action that loads an older page, if there is one. */
export function useMessages(conversationId) {
  const [thread, setThread] = useState({items: [], hasNextPage: false});
  const [getMessagesBefore] = useLazyGetMessagesBeforeQuery();
  const messages = useMessagesWithUnsent(conversationId, thread.items);

  const query = useSubscription(
    useCallback(
      (firebase, {onData, onError}) =>
        subscribeToLatestMessages(firebase, conversationId, {
          onData(page) {
            setThread(previous => mergeLatestPage(previous, page));
            onData(page);
          },
          onError,
        }),
      [conversationId],
    ),
  );

  const olderPageAction = useAsyncAction(async () => {
    const oldestMessage = thread.items.at(-1);
    const page = await getMessagesBefore(oldestMessage).unwrap();
    setThread(previous => appendOlderPage(previous, page, oldestMessage.id));
  });

  return {
    query: {...query, data: query.data && messages},
    olderPageAction: thread.hasNextPage ? olderPageAction : null,
  };
}
