import {useEffect, useRef, useState} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsSlow} from '../../hooks/useIsSlow';

/**
 * A useAsyncAction that repeats `processBatch(processedCount, ...args)` until the `progress` that it
 * returns, `{processedCount, isDone}`, is done. After a failure, `run` resumes at the failed batch.
 */
export function useBatchedAction(processBatch) {
  const [progress, setProgress] = useState({processedCount: 0, isDone: false});
  const activeLoop = useRef(null);

  const action = useAsyncAction(async (...args) => {
    // A retry or an unmount ends the previous loop.
    const loop = Symbol('loop');
    activeLoop.current = loop;
    let latestProgress = progress;
    while (!latestProgress.isDone) {
      latestProgress = await processBatch(
        latestProgress.processedCount,
        ...args,
      );
      if (activeLoop.current !== loop) {
        return;
      }
      setProgress(latestProgress);
    }
  });
  const isBatchSlow = useIsSlow(action.isPending, progress);

  useEffect(
    () => () => {
      activeLoop.current = null;
    },
    [],
  );

  return {...action, progress, isSlow: action.isSlow && isBatchSlow};
}
