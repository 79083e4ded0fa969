const RESUBSCRIBE_DELAY_MS = 10_000;

/**
 * Calls `subscribe(observer)` again after each error, because Firestore ends a listener that
 * fails. observer.onError is optional. Returns the unsubscribe function.
 */
export function subscribeWithRetry(subscribe, {onData, onError}) {
  let unsubscribe;
  let timer;

  function startSubscription() {
    unsubscribe = subscribe({
      onData,
      onError(error) {
        timer = setTimeout(startSubscription, RESUBSCRIBE_DELAY_MS);
        onError?.(error);
      },
    });
  }

  startSubscription();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
