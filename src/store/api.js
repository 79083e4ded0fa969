import {createApi} from '@reduxjs/toolkit/query/react';
import {AppError, classifyError} from '../utils/errors';
import {runWithTimeout} from '../utils/runWithTimeout';
import {selectIsOnline} from './deviceSlice';
import {selectUserId} from './sessionSlice';

// A Firestore write stays pending for as long as the connection is down.
const DEFAULT_TIMEOUT_MS = 70_000;

/** An endpoint's `query` returns a request: a function of `{...services, userId}`. */
async function runRequest(
  request,
  {extra, getState},
  {timeoutMs = DEFAULT_TIMEOUT_MS} = {},
) {
  try {
    if (!selectIsOnline(getState())) {
      throw new AppError('offline', 'The phone has no network connection');
    }
    const data = await runWithTimeout(
      request({...extra, userId: selectUserId(getState())}),
      timeoutMs,
    );
    return {data: data ?? null};
  } catch (error) {
    return {error: classifyError(error)};
  }
}

/** The `infiniteQueryOptions` of an endpoint whose pages are `{items, nextCursor}`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: lastPage => lastPage.nextCursor,
};

/** Each feature adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: runRequest,
  refetchOnMountOrArgChange: true,
  // Whatever depends on reports provides this tag; whatever changes a report invalidates it.
  tagTypes: ['Reports'],
  endpoints: () => ({}),
});
