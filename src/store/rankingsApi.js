import {
  fetchFeaturedCompetitions,
  fetchRankings,
} from '../services/firebase/rankings';
import {api} from './api';

export const {useGetRankingsQuery, useGetFeaturedCompetitionsQuery} = api
  .enhanceEndpoints({addTagTypes: ['Competitions']})
  .injectEndpoints({
    endpoints: build => ({
      getRankings: build.query({
        query:
          ranking =>
          ({firebase}) =>
            fetchRankings(firebase, ranking),
        providesTags: ['Reports'],
      }),
      getFeaturedCompetitions: build.query({
        query:
          () =>
          ({firebase}) =>
            fetchFeaturedCompetitions(firebase),
        providesTags: ['Competitions'],
      }),
    }),
  });
