import {useNavigation} from '@react-navigation/native';
import {getOtherMemberId} from '@tidypin/domain';
import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../hooks/useServices';
import {selectUserId} from '../../store/sessionSlice';

/**
 * Opens the target of a pressed notification. The hook mounts with the signed-in routes, which
 * defers the press that launched the app until they exist.
 */
export function useNotificationPress() {
  const {notifications} = useServices();
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);

  // ModerationNoticeSheet opens by itself, so that type needs no navigation.
  const openTarget = useEffectEvent(({type, targetId}) => {
    if (type === 'message') {
      navigation.navigate('Conversation', {
        userId: getOtherMemberId(targetId, userId),
      });
    } else if (type === 'reportCleaned' || type === 'territoryReport') {
      navigation.navigate('TrashDetail', {reportId: targetId});
    }
  });

  useEffect(() => {
    notifications
      .getInitialNotification()
      .then(data => data && openTarget(data));
    return notifications.onNotificationPress(data => openTarget(data));
  }, [notifications]);
}
