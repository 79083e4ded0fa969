import {isCalledByApp} from './jest/isCalledByApp';
import {onTestFinished} from './jest/onTestFinished';

/**
 * Returns a function that cancels the timers that the app has started (cache expiry, retries), as
 * the end of its process would. It also runs when the test finishes.
 */
export function trackAppTimers() {
  const timers = [];
  const cancelTimers = () => timers.splice(0).forEach(clearTimeout);

  ['setTimeout', 'setInterval'].forEach(name => {
    const startTimer = global[name];
    global[name] = function startTrackedTimer(...timerArguments) {
      const timer = startTimer(...timerArguments);
      if (isCalledByApp(startTrackedTimer)) {
        timers.push(timer);
      }
      return timer;
    };
    onTestFinished(() => {
      global[name] = startTimer;
    });
  });
  onTestFinished(cancelTimers);

  return cancelTimers;
}
