import {
  fetchContribution,
  fetchContributionsPage,
} from '../services/firebase/contributions';
import {removeReport, updateReport} from '../services/firebase/reportCommands';
import {api, CURSOR_PAGING} from './api';

export const contributionsApi = api.injectEndpoints({
  endpoints: build => ({
    getContribution: build.query({
      query:
        reportId =>
        ({firebase, userId}) =>
          fetchContribution(firebase, userId, reportId),
      providesTags: ['Reports'],
    }),
    getContributions: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGING,
      query:
        ({queryArg: selection, pageParam: cursor}) =>
        async ({firebase, userId}) => ({
          requestedAt: Date.now(),
          ...(await fetchContributionsPage(
            firebase,
            userId,
            selection,
            cursor,
          )),
        }),
      providesTags: ['Reports'],
    }),
    updateReport: build.mutation({
      query:
        input =>
        ({firebase}) =>
          updateReport(firebase, input),
      invalidatesTags: ['Reports'],
    }),
    removeReport: build.mutation({
      query:
        reportId =>
        ({firebase}) =>
          removeReport(firebase, reportId),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useGetContributionQuery,
  useGetContributionsInfiniteQuery,
  useUpdateReportMutation,
  useRemoveReportMutation,
} = contributionsApi;
