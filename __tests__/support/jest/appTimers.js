import {isCalledByApp} from './isCalledByApp';

const {clearTimeout} = global;
const timers = [];

['setTimeout', 'setInterval'].forEach(name => {
  global[name] = new Proxy(global[name], {
    apply: function trackTimer(startTimer, receiver, timerArguments) {
      const timer = startTimer(...timerArguments);
      if (isCalledByApp(trackTimer)) {
        timers.push(timer);
      }
      return timer;
    },
  });
});

/** Cancels the app's timers (cache expiry, retries, request timeouts), as the end of its process would. */
export function cancelAppTimers() {
  timers.splice(0).forEach(timer => clearTimeout(timer));
}
