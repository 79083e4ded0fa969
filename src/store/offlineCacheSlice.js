import {createSlice} from '@reduxjs/toolkit';
import {endSession} from './sessionSlice';

// Android cannot read back a stored value above about 2 MB, and redux-persist's escaping adds to it.
export const MAX_CACHE_BYTES = 1_000_000;
export const MAX_CACHE_ENTRY_COUNT = 200;

/** Opening many reports must not evict the Dashboard, so eviction starts in the largest group. */
function findEvictionKey(entries) {
  const keysByGroup = {};
  for (const key of Object.keys(entries)) {
    const [group] = key.split('/');
    (keysByGroup[group] ??= []).push(key);
  }
  const [keys] = Object.values(keysByGroup).sort(
    (first, second) => second.length - first.length,
  );
  return keys.sort(
    (first, second) => entries[first].syncedAt - entries[second].syncedAt,
  )[0];
}

function isOverBudget(entries) {
  const values = Object.values(entries);
  const totalBytes = values.reduce((sum, entry) => sum + entry.sizeBytes, 0);
  return values.length > MAX_CACHE_ENTRY_COUNT || totalBytes > MAX_CACHE_BYTES;
}

/** The last successful result of each read that works offline, keyed 'group' or 'group/id'. */
export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState: {entries: {}},
  reducers: {
    setCacheEntry({entries}, {payload: {key, data, syncedAt}}) {
      const sizeBytes = new TextEncoder().encode(JSON.stringify(data)).length;
      if (sizeBytes > MAX_CACHE_BYTES) {
        return;
      }
      entries[key] = {data, syncedAt, sizeBytes};
      while (isOverBudget(entries)) {
        delete entries[findEvictionKey(entries)];
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(endSession, state => {
      state.entries = {};
    }),
  selectors: {selectCacheEntry: (state, key) => state.entries[key]},
});

export const {setCacheEntry} = offlineCacheSlice.actions;
export const {selectCacheEntry} = offlineCacheSlice.selectors;
