import {
  createAccount,
  refreshStaleClaims,
  sendPasswordReset,
  signInWithPassword,
} from '../services/firebase/accounts';
import {
  createProfile,
  fetchPublicProfile,
  updateProfile,
} from '../services/firebase/users';
import {api} from './api';

const accountsApi = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation({
      query:
        credentials =>
        ({firebase}) =>
          signInWithPassword(firebase, credentials),
    }),
    createAccount: build.mutation({
      query:
        credentials =>
        ({firebase}) =>
          createAccount(firebase, credentials),
    }),
    sendPasswordReset: build.mutation({
      query:
        recipient =>
        ({firebase}) =>
          sendPasswordReset(firebase, recipient),
    }),
    refreshClaims: build.mutation({
      query:
        access =>
        ({firebase}) =>
          refreshStaleClaims(firebase, access),
    }),
    createProfile: build.mutation({
      query:
        profile =>
        ({firebase}) =>
          createProfile(firebase, profile),
    }),
    updateProfile: build.mutation({
      query:
        fields =>
        ({firebase, userId}) =>
          updateProfile(firebase, userId, fields),
    }),
    getPublicProfile: build.query({
      query:
        userId =>
        ({firebase}) =>
          fetchPublicProfile(firebase, userId),
    }),
  }),
});

export const {
  useSignInMutation,
  useCreateAccountMutation,
  useSendPasswordResetMutation,
  useRefreshClaimsMutation,
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useGetPublicProfileQuery,
} = accountsApi;

/** Returns the action that replaces the cached result of getPublicProfile. */
export function cachePublicProfile(profile) {
  return accountsApi.util.upsertQueryEntries([
    {endpointName: 'getPublicProfile', arg: profile.id, value: profile},
  ]);
}
