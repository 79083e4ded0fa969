import {
  fetchDashboard,
  fetchGlobalCounts,
} from '../services/firebase/statistics';
import {api} from './api';

export const {useGetDashboardQuery, useGetGlobalCountsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getDashboard: build.query({
        query:
          () =>
          ({firebase, userId}) =>
            fetchDashboard(firebase, userId),
        providesTags: ['Reports'],
      }),
      getGlobalCounts: build.query({
        query:
          () =>
          ({firebase}) =>
            fetchGlobalCounts(firebase),
        providesTags: ['Reports'],
      }),
    }),
  });
