import {useMemo} from 'react';
import {useQueryState} from './useQueryState';

/** useQueryState for an infinite query: `data` is every loaded item, and the first page is cached. */
export function usePagedQueryState(result, options) {
  const pages = result.currentData?.pages;
  const query = useQueryState(
    {...result, currentData: pages?.[0].items},
    options,
  );
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  function loadNextPage() {
    if (result.hasNextPage && !result.isFetching) {
      result.fetchNextPage();
    }
  }

  return {
    ...query,
    data: items ?? query.data,
    hasNextPage: result.hasNextPage,
    loadNextPage,
  };
}
