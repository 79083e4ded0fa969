import {useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  saveNearbyResult,
  selectLastNearbyResult,
} from '../../../store/nearbyCache';
import {selectPreferences} from '../../../store/preferencesSlice';
import {summarizePages, useNearestResults} from './useNearestResults';

/** Searches one layer around `center` with the saved radius and filter, and keeps the result for offline use. */
export function useNearbyLayer(layer, center, {isPaused}) {
  const dispatch = useDispatch();
  const {radiusMeters, filterCategoryIds} = useSelector(selectPreferences);
  const lastResult = useSelector(state => selectLastNearbyResult(state, layer));
  const categoryIds = layer === 'incidents' ? undefined : filterCategoryIds;
  const search = useMemo(
    () => center && {layer, center, radiusMeters, categoryIds},
    [layer, center, radiusMeters, categoryIds],
  );
  const {firstPage, ...results} = useNearestResults(search, {
    lastResult,
    isPaused,
  });

  useEffect(() => {
    if (firstPage) {
      dispatch(
        saveNearbyResult({
          search,
          summary: summarizePages([firstPage]),
          syncedAt: firstPage.requestedAt,
        }),
      );
    }
  }, [dispatch, search, firstPage]);

  return {...results, search};
}
