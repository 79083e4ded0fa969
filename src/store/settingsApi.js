import {
  changePassword,
  fetchExportPage,
  prepareAccountDeletion,
} from '../services/firebase/accountManagement';
import {api} from './api';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    changePassword: build.mutation({
      query:
        passwords =>
        ({firebase}) =>
          changePassword(firebase, passwords),
    }),
    prepareAccountDeletion: build.mutation({
      query:
        input =>
        ({firebase}) =>
          prepareAccountDeletion(firebase, input),
    }),
    // As a mutation, it keeps only the latest page in memory.
    fetchExportPage: build.mutation({
      query:
        cursor =>
        ({firebase}) =>
          fetchExportPage(firebase, cursor),
    }),
  }),
});

export const {useChangePasswordMutation, useFetchExportPageMutation} =
  settingsApi;
