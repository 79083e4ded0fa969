import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {findCachedReport} from '../store/findCachedReport';
import {useGetReportQuery} from '../store/reportsApi';
import {useQueryState} from './useQueryState';

/**
 * Returns the `query` of one report; its data is null if there is no such report. Until the server
 * answers, the data is the newest copy that this screen or any list has loaded.
 */
export function useReport(reportId) {
  const store = useStore();
  const result = useGetReportQuery(reportId);
  const query = useQueryState(result, {cacheKey: `reports/${reportId}`});
  const cachedCopy = useMemo(
    () => findCachedReport(store.getState(), reportId),
    [store, reportId],
  );

  return result.currentData === undefined ? {...query, ...cachedCopy} : query;
}
