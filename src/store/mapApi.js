import {fetchBin} from '../services/firebase/bins';
import {createGeoIndex} from '../services/firebase/geoIndex';
import {
  fetchIncident,
  fetchOpenIncidents,
} from '../services/firebase/incidents';
import {fetchNearestPage} from '../utils/geoSearch/fetchNearestPage';
import {summarizeArea} from '../utils/geoSearch/summarizeArea';
import {api, CURSOR_PAGING} from './api';

const TAGS_BY_LAYER = {
  reports: 'Reports',
  bins: 'Bins',
  organisationBins: 'Bins',
  incidents: 'Incidents',
};

const getSearchTags = (result, error, search) => [TAGS_BY_LAYER[search.layer]];

// A search is an area (utils/geoSearch/areas.js) with `{layer, categoryIds?, orgId?}`.
const mapApi = api
  .enhanceEndpoints({addTagTypes: ['Bins', 'Incidents']})
  .injectEndpoints({
    endpoints: build => ({
      getAreaSummary: build.query({
        query:
          search =>
          ({firebase}) =>
            summarizeArea(createGeoIndex(firebase, search), search),
        providesTags: getSearchTags,
      }),
      // search.summary, if given, limits the list to the matches of that summary.
      getNearest: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query:
          ({queryArg: search, pageParam: cursor}) =>
          ({firebase}) =>
            fetchNearestPage(
              createGeoIndex(firebase, search),
              search,
              cursor ?? search.summary,
            ),
        providesTags: getSearchTags,
      }),
      getBin: build.query({
        query:
          binId =>
          ({firebase}) =>
            fetchBin(firebase, binId),
        providesTags: ['Bins'],
      }),
      getIncident: build.query({
        query:
          incidentId =>
          ({firebase}) =>
            fetchIncident(firebase, incidentId),
        providesTags: ['Incidents'],
      }),
      getOpenIncidents: build.query({
        query:
          reportId =>
          ({firebase}) =>
            fetchOpenIncidents(firebase, reportId),
        providesTags: ['Incidents'],
      }),
    }),
  });

export const {
  useGetAreaSummaryQuery,
  useGetNearestInfiniteQuery,
  useGetBinQuery,
  useGetIncidentQuery,
  useGetOpenIncidentsQuery,
} = mapApi;
