/**
 * Returns runExclusively(task), which runs tasks one at a time, in order. A task that has not
 * settled after maxHoldMs keeps running but releases the mutex.
 */
export function createMutex(maxHoldMs) {
  let lastRelease = Promise.resolve();

  return async function runExclusively(task) {
    const previousRelease = lastRelease;
    let release;
    lastRelease = new Promise(resolve => {
      release = resolve;
    });
    await previousRelease;

    const timer = setTimeout(release, maxHoldMs);
    try {
      return await task();
    } finally {
      clearTimeout(timer);
      release();
    }
  };
}
