const {TestEnvironment} = require('jest-environment-node');

// Jest reports a worker as leaking unless it exits within 500 ms, and Node takes longer than that
// to free the heap of the screen tests. A real leak still prevents this event.
process.once('beforeExit', () => process.exit());

/**
 * Cancels the timers that a test file leaves pending, as closing a browser window would. Firestore
 * starts a 45 s timer for each stream that it closes, which would keep the worker from exiting.
 */
module.exports = class CleanExitEnvironment extends TestEnvironment {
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
