import {compareCategoryPriority} from '@tidypin/domain';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePagedQueryState} from '../../hooks/usePagedQueryState';
import {selectCategories} from '../../store/categoriesSlice';
import {useGetContributionsInfiniteQuery} from '../../store/contributionsApi';
import {selectCacheEntry} from '../../store/offlineCacheSlice';
import {selectLatestItems, selectRemovedReportIds} from '../../store/queue';
import {mergeEntries} from './mergeEntries';

export const DEFAULT_SELECTION = {status: null, sortKey: 'date'};

function getCacheKey({status, sortKey}) {
  return `contributions/${status ?? 'all'}-${sortKey}`;
}

function useContributionsQuery(selection) {
  const categories = useSelector(selectCategories);
  const categoryIds =
    selection.sortKey === 'category'
      ? [...categories].sort(compareCategoryPriority).map(({id}) => id)
      : null;
  const result = useGetContributionsInfiniteQuery({...selection, categoryIds});
  const query = usePagedQueryState(result, {cacheKey: getCacheKey(selection)});
  const defaultPage = useSelector(state =>
    selectCacheEntry(state, getCacheKey(DEFAULT_SELECTION)),
  );

  // Offline, a tab or order that was never opened is derived from the default one.
  const canUseDefaultPage =
    query.data === undefined &&
    query.isOffline &&
    defaultPage?.data.some(item => matchesStatus(item, selection.status));
  return canUseDefaultPage
    ? {...query, data: defaultPage.data, syncedAt: defaultPage.syncedAt}
    : {...query, requestedAt: result.currentData?.pages[0].requestedAt};
}

function matchesStatus(entry, status) {
  return status === null || entry.status === status;
}

/** Returns a paged `query` whose data is the user's stored and queued entries in `selection`, unsorted. */
export function useContributionEntries(selection) {
  const query = useContributionsQuery(selection);
  const latestItems = useSelector(selectLatestItems);
  const removedReportIds = useSelector(selectRemovedReportIds);
  const {data: contributions, requestedAt = query.syncedAt} = query;

  const entries = useMemo(
    () =>
      mergeEntries({
        contributions: contributions ?? [],
        requestedAt,
        latestItems,
        removedReportIds,
      }).filter(entry => matchesStatus(entry, selection.status)),
    [
      contributions,
      requestedAt,
      latestItems,
      removedReportIds,
      selection.status,
    ],
  );

  // Queued items show even if the server has never answered.
  const hasData = contributions !== undefined || entries.length > 0;
  return {...query, data: hasData ? entries : undefined};
}
