import {useEffect, useEffectEvent} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectCacheEntry, setCacheEntry} from '../store/offlineCacheSlice';

/** Stores an RTK Query result under cacheKey. Returns its `{data, syncedAt}`, or else the stored ones. */
export function useCachedResult({currentData, fulfilledTimeStamp}, cacheKey) {
  const dispatch = useDispatch();
  const cacheEntry = useSelector(state => selectCacheEntry(state, cacheKey));
  const hasResult = currentData !== undefined;

  const storeResult = useEffectEvent(() => {
    const isStored =
      cacheEntry?.data === currentData &&
      cacheEntry?.syncedAt === fulfilledTimeStamp;
    if (cacheKey && hasResult && !isStored) {
      dispatch(
        setCacheEntry({
          key: cacheKey,
          data: currentData,
          syncedAt: fulfilledTimeStamp,
        }),
      );
    }
  });
  useEffect(() => storeResult(), [cacheKey, currentData, fulfilledTimeStamp]);

  return hasResult
    ? {data: currentData, syncedAt: fulfilledTimeStamp}
    : {data: cacheEntry?.data, syncedAt: cacheEntry?.syncedAt};
}
