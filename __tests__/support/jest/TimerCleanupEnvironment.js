const {TestEnvironment} = require('jest-environment-node');

/**
 * Cancels the timers that a test file leaves pending, as closing a browser window would. Firestore
 * starts a 45 s timer for each stream that it closes, which would keep the worker from exiting.
 */
module.exports = class TimerCleanupEnvironment extends TestEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    ['setTimeout', 'setInterval'].forEach(name => {
      this.global[name] = new Proxy(this.global[name], {
        apply: (startTimer, receiver, timerArguments) => {
          const timer = startTimer(...timerArguments);
          this.timers.push(timer);
          return timer;
        },
      });
    });
  }

  async teardown() {
    this.timers.forEach(timer => clearTimeout(timer));
    await super.teardown();
  }
};
