import {useQueryState} from '../../hooks/useQueryState';
import {useGetFeaturedCompetitionsQuery} from '../../store/rankingsApi';

export function useFeaturedCompetitions() {
  return useQueryState(useGetFeaturedCompetitionsQuery(), {
    cacheKey: 'featuredCompetitions',
  });
}
