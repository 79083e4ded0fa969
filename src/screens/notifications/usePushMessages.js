import {getNotificationId} from '@tidypin/domain';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useServices} from '../../hooks/useServices';
import {api} from '../../store/api';
import {selectOpenConversationId} from '../../store/chatSlice';
import {selectPermissionStatus} from '../../store/deviceSlice';
import {selectProfile} from '../../store/sessionSlice';
import {useNotificationContent} from './useNotificationContent';

function selectCanDisplay(state, {targetId}) {
  return (
    selectProfile(state) !== null &&
    selectPermissionStatus(state, 'notifications') === 'granted' &&
    selectOpenConversationId(state) !== targetId
  );
}

/** Shows each message of the PushChannel as a notification, and removes them all on sign-out. */
export function usePushMessages() {
  const {pushChannel, notifications} = useServices();
  const {t} = useTranslation();
  const store = useStore();
  const fetchContent = useNotificationContent();

  const handlePushMessage = useEffectEvent(async pushMessage => {
    const {type, targetId} = pushMessage;
    const canDisplay = () => selectCanDisplay(store.getState(), pushMessage);
    if (type === 'reportCleaned' || type === 'moderation') {
      store.dispatch(api.util.invalidateTags(['Reports']));
    }

    const content = canDisplay() && (await fetchContent(pushMessage));
    // The user can open the thread or sign out while the content loads.
    if (content && canDisplay()) {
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
