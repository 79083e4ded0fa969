import {useRef, useState} from 'react';
import {classifyError} from '../utils/errors';
import {useIsSlow} from './useIsSlow';

/**
 * Tracks a user's action for a Button and an ActionBanner. `run` never rejects and ignores a
 * second press. The banner offers `retry` during a slow attempt, so `perform` must be idempotent.
 */
export function useAsyncAction(perform) {
  const [state, setState] = useState({attempt: null, error: null});
  const currentAttempt = useRef(null);
  const isPending = state.attempt !== null;
  const isSlow = useIsSlow(isPending, state.attempt);

  async function startAttempt(args) {
    const attempt = {args};
    currentAttempt.current = attempt;
    setState({attempt, error: null});

    let error = null;
    try {
      await perform(...args);
    } catch (thrownError) {
      error = classifyError(thrownError);
    }

    if (currentAttempt.current === attempt) {
      currentAttempt.current = null;
      setState({attempt: null, error});
    }
  }

  async function run(...args) {
    if (!currentAttempt.current) {
      await startAttempt(args);
    }
  }

  return {
    run,
    retry: () => startAttempt(state.attempt.args),
    isPending,
    isSlow,
    error: state.error,
  };
}
