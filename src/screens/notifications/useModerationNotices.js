import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useServices} from '../../hooks/useServices';
import {subscribeToNotifications} from '../../services/firebase/notifications';
import {useDeleteNotificationMutation} from '../../store/chatApi';
import {selectIsSuspended} from '../../store/selectIsSuspended';
import {selectUserId} from '../../store/sessionSlice';
import {subscribeWithRetry} from '../../utils/subscribeWithRetry';

/** Returns the moderation decisions that the user has not dismissed, newest first. */
export function useModerationNotices() {
  const {firebase, notifications} = useServices();
  const userId = useSelector(selectUserId);
  const isSuspended = useSelector(selectIsSuspended);
  const [storedNotices, setStoredNotices] = useState([]);
  const [dismissedUntil, setDismissedUntil] = useState('');
  const [deleteNotification] = useDeleteNotificationMutation();

  useEffect(
    () =>
      subscribeWithRetry(
        observer =>
          subscribeToNotifications(
            firebase,
            {userId, type: 'moderation'},
            observer,
          ),
        {onData: setStoredNotices},
      ),
    [firebase, userId],
  );

  function dismissNotices() {
    setDismissedUntil(storedNotices[0].createdAt);
    for (const {id} of storedNotices) {
      notifications.cancelNotification(id);
      // A suspended user can write nothing, so their notices return at each launch.
      if (!isSuspended) {
        deleteNotification(id);
      }
    }
  }

  return {
    notices: storedNotices.filter(notice => notice.createdAt > dismissedUntil),
    dismissNotices,
  };
}
