import {useEffect, useState} from 'react';

const SLOW_THRESHOLD_MS = 15_000;

/** Returns true once isPending has been true for 15 s. A new attemptId restarts the timer. */
export function useIsSlow(isPending, attemptId) {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isPending) {
      return undefined;
    }
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending, attemptId]);

  return isSlow;
}
