import {useConversationSync} from '../hooks/useConversationSync';
import {useQueueRunner} from '../hooks/useQueueRunner';
import {ModerationNoticeSheet} from '../screens/notifications/ModerationNoticeSheet';
import {useNotificationPress} from '../screens/notifications/useNotificationPress';
import {usePushMessages} from '../screens/notifications/usePushMessages';
import {usePushToken} from '../screens/notifications/usePushToken';
import {useDraftReminder} from '../screens/report/useDraftReminder';

/** Runs the work that lasts as long as a user is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useQueueRunner();
  useDraftReminder();
  useConversationSync();
  usePushToken();
  usePushMessages();
  useNotificationPress();
  return <ModerationNoticeSheet />;
}
