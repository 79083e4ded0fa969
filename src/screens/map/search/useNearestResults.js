import {skipToken} from '@reduxjs/toolkit/query/react';
import {useMemo} from 'react';
import {usePagedQueryState} from '../../../hooks/usePagedQueryState';
import {useGetNearestInfiniteQuery} from '../../../store/mapApi';
import {EMPTY_SUMMARY} from '../../../utils/geoSearch/summaries';
import {useCurrentSummary} from './useCurrentSummary';

export function summarizePages(pages) {
  const {documents, cells} = pages.at(-1).nextCursor ?? EMPTY_SUMMARY;
  return {
    documents: [...pages.flatMap(page => page.items), ...documents],
    cells,
    requestedAt: pages[0].requestedAt,
  };
}

/**
 * Runs a memoised nearest-first `search`; a null search or isPaused runs nothing. Until the server
 * answers, lastResult `{search, summary, syncedAt}` stands in. Returns:
 * - `query`, for a QueryList, whose data are the documents that can be listed in order so far;
 * - `summary`, everything that is known, for the map;
 * - isKnown, which is false while the summary may lack matches because it is of another search.
 */
export function useNearestResults(search, {lastResult, isPaused}) {
  const result = useGetNearestInfiniteQuery(
    search && !isPaused ? search : skipToken,
  );
  const query = usePagedQueryState(result);
  const pages = result.currentData?.pages;
  const isLastSearch =
    JSON.stringify(search) === JSON.stringify(lastResult?.search);

  const storedSummary = useMemo(() => {
    if (pages) {
      return summarizePages(pages);
    }
    // Unlike documents, the counts of another search cannot be narrowed to this one.
    return !lastResult || isLastSearch
      ? lastResult?.summary
      : {...lastResult.summary, cells: []};
  }, [pages, lastResult, isLastSearch]);
  const summary = useCurrentSummary(search, storedSummary);

  const isKnown = Boolean(pages) || isLastSearch;
  const unorderedDocuments =
    (!query.isOffline && pages?.at(-1).nextCursor?.documents) || [];
  const documents = summary.documents.filter(
    document => !unorderedDocuments.includes(document),
  );
  const hasContent = isKnown || documents.length > 0;

  return {
    query: {
      ...query,
      ...(hasContent && {
        data: documents,
        syncedAt: pages ? query.syncedAt : lastResult?.syncedAt,
      }),
    },
    summary,
    isKnown,
    firstPage: pages?.[0],
  };
}
