import {callFunction} from '../services/firebase/callFunction';
import {api} from './api';

const flagsApi = api
  .enhanceEndpoints({addTagTypes: ['Flags']})
  .injectEndpoints({
    endpoints: build => ({
      flagAbuse: build.mutation({
        query:
          flag =>
          ({firebase}) =>
            callFunction(firebase, 'flagAbuse', flag),
        invalidatesTags: ['Flags'],
      }),
    }),
  });

export const {useFlagAbuseMutation} = flagsApi;
