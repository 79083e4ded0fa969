import {
  countBins,
  deleteBin,
  fetchBinPage,
  saveBin,
} from '../services/firebase/organisationBins';
import {api, CURSOR_PAGING} from './api';
import {createServicePageQuery, createServiceQuery} from './serviceQueries';

const organisationBinsApi = api
  .enhanceEndpoints({addTagTypes: ['Bins']})
  .injectEndpoints({
    endpoints: build => ({
      getOrganisationBins: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query: createServicePageQuery(fetchBinPage),
        providesTags: ['Bins'],
      }),
      getOrganisationBinCount: build.query({
        query: createServiceQuery(countBins),
        providesTags: ['Bins'],
      }),
      saveBin: build.mutation({
        query: createServiceQuery(saveBin),
        invalidatesTags: ['Bins'],
      }),
      deleteBin: build.mutation({
        query: createServiceQuery(deleteBin),
        invalidatesTags: ['Bins'],
      }),
    }),
  });

export const {
  useGetOrganisationBinsInfiniteQuery,
  useGetOrganisationBinCountQuery,
  useSaveBinMutation,
  useDeleteBinMutation,
} = organisationBinsApi;
