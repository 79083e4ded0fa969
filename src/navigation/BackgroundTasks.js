import {useQueueRunner} from '../hooks/useQueueRunner';

/** Runs the work that lasts as long as a user is signed in, whichever screen is open. */
export function BackgroundTasks() {
  useQueueRunner();
  return null;
}
