import {useDispatch, useSelector} from 'react-redux';
import {api} from '../store/api';
import {selectIsOnline} from '../store/deviceSlice';
import {useCachedResult} from './useCachedResult';
import {useIsSlow} from './useIsSlow';
import {useRefreshOnReturn} from './useRefreshOnReturn';

/**
 * Turns an RTK Query result into the `query` that QueryView renders; `data` is undefined until there
 * is some. With cacheKey, the last result is stored on the phone and shown until a newer one arrives.
 */
export function useQueryState(result, {cacheKey} = {}) {
  const {isFetching} = result;
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const {data, syncedAt} = useCachedResult(result, cacheKey);
  const isSlow = useIsSlow(isFetching, result.requestId);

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
    data,
    syncedAt,
    error: isFetching ? undefined : result.error,
    isOffline: !isOnline,
    isFetching,
    isSlow,
    refetch,
  };
}
