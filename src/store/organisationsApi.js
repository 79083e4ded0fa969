import {
  applyForOrganisation,
  cancelInvitation,
  createInvitation,
  fetchMembers,
  fetchTerritoryExportPage,
  fetchTerritoryStats,
  fetchWorkListPage,
  leaveOrganisation,
  redeemInvitation,
  removeMember,
} from '../services/firebase/organisations';
import {api, CURSOR_PAGING} from './api';
import {createServicePageQuery, createServiceQuery} from './serviceQueries';

// The server finds the organisation from the caller. An orgId or territoryBBox in a query's
// argument is only a cache key, so that a new membership or territory loads new data.
const organisationsApi = api
  .enhanceEndpoints({addTagTypes: ['Members']})
  .injectEndpoints({
    endpoints: build => ({
      applyForOrganisation: build.mutation({
        query: createServiceQuery(applyForOrganisation),
      }),
      redeemInvitation: build.mutation({
        query: createServiceQuery(redeemInvitation),
      }),
      leaveOrganisation: build.mutation({
        query: createServiceQuery(leaveOrganisation),
      }),
      getMembers: build.query({
        query: createServiceQuery(fetchMembers),
        providesTags: ['Members'],
      }),
      removeMember: build.mutation({
        query: createServiceQuery(removeMember),
        invalidatesTags: ['Members'],
      }),
      createInvitation: build.mutation({
        query: createServiceQuery(createInvitation),
        invalidatesTags: ['Members'],
      }),
      cancelInvitation: build.mutation({
        query: createServiceQuery(cancelInvitation),
        invalidatesTags: ['Members'],
      }),
      getWorkList: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query: createServicePageQuery(fetchWorkListPage),
        providesTags: ['Reports'],
      }),
      getTerritoryStats: build.query({
        query: createServiceQuery(fetchTerritoryStats),
        providesTags: ['Reports'],
      }),
      // A mutation, so that the cache does not keep every page of the file.
      exportTerritoryPage: build.mutation({
        query: createServiceQuery(fetchTerritoryExportPage),
      }),
    }),
  });

export const {
  useApplyForOrganisationMutation,
  useRedeemInvitationMutation,
  useLeaveOrganisationMutation,
  useGetMembersQuery,
  useRemoveMemberMutation,
  useCreateInvitationMutation,
  useCancelInvitationMutation,
  useGetWorkListInfiniteQuery,
  useGetTerritoryStatsQuery,
  useExportTerritoryPageMutation,
} = organisationsApi;
