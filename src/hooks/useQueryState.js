import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {api} from '../store/api';
import {selectIsOnline} from '../store/deviceSlice';
import {selectCacheEntry, setCacheEntry} from '../store/offlineCacheSlice';
import {useIsSlow} from './useIsSlow';
import {useRefreshOnReturn} from './useRefreshOnReturn';

/**
 * Turns an RTK Query result into the `query` that QueryView renders; `data` is undefined until there
 * is some. With cacheKey, the last result is stored on the phone and shown until a newer one arrives.
 */
export function useQueryState(result, {cacheKey} = {}) {
  const {currentData, fulfilledTimeStamp, isFetching} = result;
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const cacheEntry = useSelector(state => selectCacheEntry(state, cacheKey));
  const isSlow = useIsSlow(isFetching, result.requestId);
  const hasResult = currentData !== undefined;

  useEffect(() => {
    if (cacheKey && hasResult) {
      dispatch(
        setCacheEntry({
          key: cacheKey,
          data: currentData,
          syncedAt: fulfilledTimeStamp,
        }),
      );
    }
  }, [dispatch, cacheKey, hasResult, currentData, fulfilledTimeStamp]);

  async function refetch() {
    if (result.isUninitialized) {
      return;
    }
    // RTK Query ignores a refetch while a request is pending.
    const pendingRequest = dispatch(
      api.util.getRunningQueryThunk(result.endpointName, result.originalArgs),
    );
    if (isFetching && pendingRequest) {
      pendingRequest.abort();
      await pendingRequest;
      await pendingRequest.refetch();
    } else {
      await result.refetch();
    }
  }

  useRefreshOnReturn(() => {
    if (!isFetching) {
      refetch();
    }
  });

  return {
    data: hasResult ? currentData : cacheEntry?.data,
    syncedAt: hasResult ? fulfilledTimeStamp : cacheEntry?.syncedAt,
    error: isFetching ? undefined : result.error,
    isOffline: !isOnline,
    isFetching,
    isSlow,
    refetch,
  };
}
