const callbacks = [];

/** Runs callback after the current test: last in, first out, and before the library's own cleanup. */
export function onTestFinished(callback) {
  callbacks.push(callback);
}

async function runCallbacks() {
  const callback = callbacks.pop();
  if (callback) {
    try {
      await callback();
    } finally {
      await runCallbacks();
    }
  }
}

afterEach(runCallbacks);
