import {callFunction} from '../services/firebase/callFunction';
import {api} from './api';

export const adminApi = api
  .enhanceEndpoints({addTagTypes: ['Flags']})
  .injectEndpoints({
    endpoints: build => ({
      moderateTarget: build.mutation({
        query:
          input =>
          ({firebase}) =>
            callFunction(firebase, 'moderateTarget', input),
        invalidatesTags: ['Flags', 'Reports'],
      }),
    }),
  });

export const {useModerateTargetMutation} = adminApi;
