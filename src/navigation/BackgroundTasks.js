import {useQueueRunner} from '../hooks/useQueueRunner';
import {useDraftReminder} from '../screens/report/useDraftReminder';

/** Runs the work that lasts as long as a user is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useQueueRunner();
  useDraftReminder();
  return null;
}
