import {skipToken} from '@reduxjs/toolkit/query/react';
import {getCompetitionStatus} from '@tidypin/domain';
import {useQueryState} from '../../hooks/useQueryState';
import {useGetRankingsQuery} from '../../store/rankingsApi';
import {useFeaturedCompetitions} from './useFeaturedCompetitions';

const EMPTY_RANKING = {entries: [], currentUserEntry: null};

function getBannerCompetitions({latest, upcoming, isActive, isCompetition}) {
  if (isActive) {
    return [latest];
  }
  // An ended competition appears only above its own ranking.
  return [upcoming, isCompetition && latest].filter(Boolean);
}

/** Without a chosenPeriod, the period is the active competition, or the month if none is active. */
export function useRanking(rankingType, chosenPeriod) {
  const competitionsQuery = useFeaturedCompetitions();
  const hasLoaded = competitionsQuery.data !== undefined;
  const {latest, upcoming} = competitionsQuery.data ?? {};
  const isActive =
    Boolean(latest) && getCompetitionStatus(latest, Date.now()) === 'active';
  const period =
    chosenPeriod ?? (hasLoaded && !isActive ? 'month' : 'competition');
  const isCompetition = period === 'competition';
  const competitionId = isCompetition ? latest?.id : undefined;
  const isCompetitionMissing = isCompetition && !latest;

  const rankingQuery = useQueryState(
    useGetRankingsQuery(
      isCompetitionMissing ? skipToken : {rankingType, period, competitionId},
    ),
    {cacheKey: `rankings/${rankingType}-${competitionId ?? period}`},
  );
  const refetchAll = () =>
    Promise.all([rankingQuery.refetch(), competitionsQuery.refetch()]);

  return {
    period,
    isCompetitionMissing,
    bannerCompetitions: getBannerCompetitions({
      latest,
      upcoming,
      isActive,
      isCompetition,
    }),
    query: isCompetitionMissing
      ? {...competitionsQuery, data: hasLoaded ? EMPTY_RANKING : undefined}
      : {...rankingQuery, refetch: refetchAll},
  };
}
