import {
  closeIncident,
  fetchIncidentPage,
  saveIncident,
} from '../services/firebase/organisationIncidents';
import {api, CURSOR_PAGING} from './api';
import {createServicePageQuery, createServiceQuery} from './serviceQueries';

const organisationIncidentsApi = api
  .enhanceEndpoints({addTagTypes: ['Incidents']})
  .injectEndpoints({
    endpoints: build => ({
      getOrganisationIncidents: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query: createServicePageQuery(fetchIncidentPage),
        providesTags: ['Incidents'],
      }),
      saveIncident: build.mutation({
        query: createServiceQuery(saveIncident),
        invalidatesTags: ['Incidents'],
      }),
      closeIncident: build.mutation({
        query: createServiceQuery(closeIncident),
        invalidatesTags: ['Incidents'],
      }),
    }),
  });

export const {
  useGetOrganisationIncidentsInfiniteQuery,
  useSaveIncidentMutation,
  useCloseIncidentMutation,
} = organisationIncidentsApi;
