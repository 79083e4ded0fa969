import {persistReducer, persistStore} from 'redux-persist';
import {createSliceStorage, STORAGE_VERSION} from './createSliceStorage';

const KEY_PREFIX = 'tidypin:';

// The server has no copy of these slices, so a failed read blocks their writes until the next launch.
const IRREPLACEABLE_SLICE_NAMES = ['queue', 'drafts'];

/** Stores each slice under its own key, so that a large cache cannot endanger the queue. */
export function createPersistence(storage) {
  const storagesBySliceName = new Map();
  let persistor;

  return {
    persistSlice(slice, {throttleMs = 0} = {}) {
      const sliceStorage = createSliceStorage(storage, {
        isIrreplaceable: IRREPLACEABLE_SLICE_NAMES.includes(slice.name),
      });
      storagesBySliceName.set(slice.name, sliceStorage);
      const config = {
        key: slice.name,
        keyPrefix: KEY_PREFIX,
        version: STORAGE_VERSION,
        storage: sliceStorage,
        // After its default timeout of 5 s, redux-persist rehydrates an empty state.
        timeout: 0,
        throttle: throttleMs,
      };
      return persistReducer(config, slice.reducer);
    },

    startPersistor(store) {
      persistor = persistStore(store);
      return persistor;
    },

    /** Writes every pending change. With the optional sliceName, rejects if that slice could not be written. */
    async flushStorage(sliceName) {
      await persistor.flush();
      await storagesBySliceName.get(sliceName)?.ensureWritten();
    },
  };
}

export function flushStorage(sliceName) {
  return (dispatch, getState, extra) => extra.flushStorage(sliceName);
}
