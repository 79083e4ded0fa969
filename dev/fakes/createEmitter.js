export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach(listener => listener(value));
    },
    /** Resolves with the next emitted value. */
    waitForNext() {
      return new Promise(resolve => {
        listeners.add(function resolveOnce(value) {
          listeners.delete(resolveOnce);
          resolve(value);
        });
      });
    },
  };
}
