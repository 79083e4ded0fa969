import {useMemo} from 'react';
import {useStore} from 'react-redux';
import {findCachedDocument} from '../store/findCachedDocument';
import {useQueryState} from './useQueryState';

const DISTINCTIVE_FIELDS = {
  reports: 'clientId',
  bins: 'active',
  incidents: 'severity',
  contributions: 'isReporter',
};

/**
 * useQueryState for one document; `data` is null if it does not exist. Until the
 * server answers, `data` is the newest copy that any screen has loaded.
 */
export function useDocumentQueryState(result, collectionName, id) {
  const store = useStore();
  const query = useQueryState(result, {cacheKey: `${collectionName}/${id}`});
  const cachedCopy = useMemo(
    () =>
      findCachedDocument(
        store.getState(),
        id,
        DISTINCTIVE_FIELDS[collectionName],
      ),
    [store, collectionName, id],
  );

  const isCopyNewer = cachedCopy?.syncedAt > (query.syncedAt ?? 0);
  return isCopyNewer ? {...query, ...cachedCopy} : query;
}
