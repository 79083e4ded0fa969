import {fetchFlagGroupsPage} from '../services/firebase/abuseFlags';
import {
  fetchAdminOverview,
  fetchAuditPage,
  fetchCompetitionDetails,
  fetchOrganisationsPage,
} from '../services/firebase/admin';
import {callFunction} from '../services/firebase/callFunction';
import {fetchCompetitionsPage} from '../services/firebase/competitions';
import {api, CURSOR_PAGING} from './api';
import {createServiceQuery} from './serviceQueries';

// Longer than the media store's own timeout.
const UPLOAD_TIMEOUT_MS = 100_000;

/** Every admin callable adds an audit entry. */
function defineMutation(build, functionName, ...invalidatedTags) {
  return build.mutation({
    query:
      input =>
      ({firebase}) =>
        callFunction(firebase, functionName, input),
    invalidatesTags: ['AuditLog', ...invalidatedTags],
  });
}

/** fetchItems(firebase, cursor, queryArg) returns `{items, nextCursor}`. */
function definePagedQuery(build, providedTag, fetchItems) {
  return build.infiniteQuery({
    infiniteQueryOptions: CURSOR_PAGING,
    query:
      ({queryArg, pageParam}) =>
      ({firebase}) =>
        fetchItems(firebase, pageParam, queryArg),
    providesTags: [providedTag],
  });
}

const adminApi = api
  .enhanceEndpoints({
    addTagTypes: [
      'AuditLog',
      'Bins',
      'Competitions',
      'Flags',
      'Incidents',
      'Organisations',
      'Users',
    ],
  })
  .injectEndpoints({
    endpoints: build => ({
      getAdminOverview: build.query({
        query: createServiceQuery(fetchAdminOverview),
        providesTags: ['AuditLog'],
      }),
      getAuditLog: definePagedQuery(build, 'AuditLog', (firebase, cursor) =>
        fetchAuditPage(firebase, {cursor}),
      ),

      getOrganisations: definePagedQuery(
        build,
        'Organisations',
        (firebase, cursor, status) =>
          fetchOrganisationsPage(firebase, status, cursor),
      ),
      reviewOrganisation: defineMutation(
        build,
        'reviewOrganisation',
        'Organisations',
      ),
      correctTerritory: defineMutation(
        build,
        'correctTerritory',
        'Organisations',
      ),
      unpublishOrganisation: defineMutation(
        build,
        'unpublishOrganisation',
        'Bins',
        'Incidents',
      ),

      getFlagGroups: definePagedQuery(build, 'Flags', fetchFlagGroupsPage),
      dismissFlags: defineMutation(build, 'dismissFlags', 'Flags'),
      moderateTarget: defineMutation(
        build,
        'moderateTarget',
        'Flags',
        'Reports',
      ),

      searchUsers: definePagedQuery(
        build,
        'Users',
        (firebase, cursor, search) =>
          callFunction(firebase, 'searchUsers', {...search, cursor}),
      ),
      getUserDetails: build.query({
        query:
          userId =>
          ({firebase}) =>
            callFunction(firebase, 'getUserDetails', {userId}),
        providesTags: ['Users'],
      }),
      suspendUser: defineMutation(build, 'suspendUser', 'Users'),
      reinstateUser: defineMutation(build, 'reinstateUser', 'Users'),
      setAdminRole: defineMutation(build, 'setAdminRole', 'Users'),

      saveCategory: defineMutation(build, 'saveCategory'),
      setCategoryArchived: defineMutation(build, 'setCategoryArchived'),
      reorderCategories: defineMutation(build, 'reorderCategories'),

      getAllCompetitions: definePagedQuery(
        build,
        'Competitions',
        fetchCompetitionsPage,
      ),
      getCompetitionDetails: build.query({
        query: createServiceQuery(fetchCompetitionDetails),
        providesTags: ['Competitions'],
      }),
      saveCompetition: defineMutation(build, 'saveCompetition', 'Competitions'),
      deleteCompetition: defineMutation(
        build,
        'deleteCompetition',
        'Competitions',
      ),
      uploadLogo: build.mutation({
        query:
          fileName =>
          ({mediaStore, fileSystem}) =>
            mediaStore.upload(fileSystem.getPhotoUri(fileName), fileName),
        extraOptions: {timeoutMs: UPLOAD_TIMEOUT_MS},
      }),
      saveSponsor: defineMutation(build, 'saveSponsor', 'Competitions'),
      deleteSponsor: defineMutation(build, 'deleteSponsor', 'Competitions'),
    }),
  });

export const {
  useGetAdminOverviewQuery,
  useGetAuditLogInfiniteQuery,
  useGetOrganisationsInfiniteQuery,
  useReviewOrganisationMutation,
  useCorrectTerritoryMutation,
  useUnpublishOrganisationMutation,
  useGetFlagGroupsInfiniteQuery,
  useDismissFlagsMutation,
  useModerateTargetMutation,
  useSearchUsersInfiniteQuery,
  useGetUserDetailsQuery,
  useSuspendUserMutation,
  useReinstateUserMutation,
  useSetAdminRoleMutation,
  useSaveCategoryMutation,
  useSetCategoryArchivedMutation,
  useReorderCategoriesMutation,
  useGetAllCompetitionsInfiniteQuery,
  useGetCompetitionDetailsQuery,
  useSaveCompetitionMutation,
  useDeleteCompetitionMutation,
  useUploadLogoMutation,
  useSaveSponsorMutation,
  useDeleteSponsorMutation,
} = adminApi;
