import {getNotificationId} from '@tidypin/domain';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useServices} from '../../hooks/useServices';
import {api} from '../../store/api';
import {selectOpenConversationId} from '../../store/chatSlice';
import {selectProfile} from '../../store/sessionSlice';
import {useNotificationContent} from './useNotificationContent';

function selectCanDisplay(state, {targetId}) {
  return (
    selectProfile(state) !== null &&
    selectOpenConversationId(state) !== targetId
  );
}

/** Shows each message of the PushChannel as a notification, and removes them all on sign-out. */
export function usePushMessages() {
  const {pushChannel, notifications, permissions} = useServices();
  const {t} = useTranslation();
  const store = useStore();
  const fetchContent = useNotificationContent();

  const handlePushMessage = useEffectEvent(async pushMessage => {
    const {type, targetId} = pushMessage;
    if (type === 'reportCleaned' || type === 'moderation') {
      store.dispatch(api.util.invalidateTags(['Reports']));
    }
    if ((await permissions.checkPermission('notifications')) !== 'granted') {
      return;
    }

    const content = await fetchContent(pushMessage);
    // The user can open the thread or sign out while the content loads, so this check comes last.
    if (content && selectCanDisplay(store.getState(), pushMessage)) {
      await notifications.displayNotification({
        id: getNotificationId(pushMessage),
        ...content,
        channel: {id: type, name: t(`notifications.types.${type}`)},
        data: {type, targetId},
      });
    }
  });

  useEffect(() => {
    const unsubscribe = pushChannel.onMessage(pushMessage =>
      handlePushMessage(pushMessage),
    );
    return () => {
      unsubscribe();
      if (!selectProfile(store.getState())) {
        notifications.cancelAllNotifications();
      }
    };
  }, [pushChannel, notifications, store]);
}
