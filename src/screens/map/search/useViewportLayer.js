import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState} from 'react';
import {useQueryState} from '../../../hooks/useQueryState';
import {useGetAreaSummaryQuery} from '../../../store/mapApi';
import {useCurrentSummary} from './useCurrentSummary';

/**
 * Returns `{query, summary}` for the part of a useNearbyLayer that is in `box`. Without isEnabled,
 * and until the server answers, the summary is that of the whole circle.
 */
export function useViewportLayer(nearbyLayer, box, isEnabled) {
  const {search} = nearbyLayer;
  const result = useGetAreaSummaryQuery(
    search && isEnabled ? {...search, box} : skipToken,
  );
  const query = useQueryState(result);

  // The previous box's markers stay while the next loads. RTK Query's `data` would outlive a skip.
  const [shownSummary, setShownSummary] = useState();
  const latestSummary =
    query.data ?? (query.isFetching ? shownSummary : undefined);
  if (latestSummary !== shownSummary) {
    setShownSummary(latestSummary);
  }

  const summary = useCurrentSummary(search, latestSummary);
  return {query, summary: latestSummary ? summary : nearbyLayer.summary};
}
