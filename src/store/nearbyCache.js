import {selectCacheEntry, setCacheEntry} from './offlineCacheSlice';

// A group of its own for each layer keeps these entries from being evicted.
const getCacheKey = layer => `nearby-${layer}`;

/** Stores `{search, summary, syncedAt}`, the last result of Around Me for one layer. */
export function saveNearbyResult(result) {
  return setCacheEntry({
    key: getCacheKey(result.search.layer),
    data: result,
    syncedAt: result.syncedAt,
  });
}

export function selectLastNearbyResult(state, layer) {
  return selectCacheEntry(state, getCacheKey(layer))?.data;
}
