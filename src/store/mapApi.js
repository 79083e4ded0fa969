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

/** requestedAt tells which of the user's own reports were accepted too late to be in the result. */
async function runSearch(algorithm, firebase, search, cursor) {
  const requestedAt = Date.now();
  const index = createGeoIndex(firebase, search);
  return {...(await algorithm(index, search, cursor)), requestedAt};
}

// A search is an area (utils/geoSearch/areas.js) with `{layer, categoryIds?, orgId?}`.
const mapApi = api
  .enhanceEndpoints({addTagTypes: ['Bins', 'Incidents']})
  .injectEndpoints({
    endpoints: build => ({
      getAreaSummary: build.query({
        query:
          search =>
          ({firebase}) =>
            runSearch(summarizeArea, firebase, search),
        providesTags: getSearchTags,
      }),
      getNearest: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query:
          ({queryArg: search, pageParam: cursor}) =>
          ({firebase}) =>
            runSearch(fetchNearestPage, firebase, search, cursor),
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
