import {
  changePassword,
  fetchExportPage,
  prepareAccountDeletion,
} from '../services/firebase/accountManagement';
import {api} from './api';
import {createServiceQuery} from './serviceQueries';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    changePassword: build.mutation({
      query: createServiceQuery(changePassword),
    }),
    prepareAccountDeletion: build.mutation({
      query: createServiceQuery(prepareAccountDeletion),
    }),
    // As a mutation, it keeps only the latest page in memory.
    fetchExportPage: build.mutation({
      query: createServiceQuery(fetchExportPage),
    }),
  }),
});

export const {useChangePasswordMutation, useFetchExportPageMutation} =
  settingsApi;
