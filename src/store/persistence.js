import {persistReducer, persistStore} from 'redux-persist';
import {AppError} from '../utils/errors';

/** Raising this needs a migration for every slice whose shape changes. */
export const STORAGE_VERSION = 1;

const KEY_PREFIX = 'tidypin:';

/** Stores each slice under its own key, so that a large cache cannot endanger the queue. */
export function createPersistence(storage) {
  const writeErrors = new Map();
  let persistor;

  // redux-persist discards write errors, so they are recorded here for flushStorage.
  async function setItem(key, value) {
    try {
      await storage.setItem(key, value);
      writeErrors.delete(key);
    } catch (error) {
      writeErrors.set(key, error);
    }
  }

  return {
    persistSlice(slice) {
      const config = {
        key: slice.name,
        keyPrefix: KEY_PREFIX,
        version: STORAGE_VERSION,
        storage: {
          setItem,
          getItem: key => storage.getItem(key),
          removeItem: key => storage.removeItem(key),
        },
        // After its default timeout of 5 s, redux-persist rehydrates an empty state.
        timeout: 0,
      };
      return persistReducer(config, slice.reducer);
    },

    startPersistor(store) {
      persistor = persistStore(store);
      return persistor;
    },

    /** Writes every pending change. Rejects if the slice sliceName could not be written. */
    async flushStorage(sliceName) {
      await persistor.flush();
      const error = writeErrors.get(KEY_PREFIX + sliceName);
      if (error) {
        throw new AppError(
          'storage-full',
          `Cannot store ${sliceName}: ${error.message}`,
        );
      }
    },
  };
}

export function flushStorage(sliceName) {
  return (dispatch, getState, extra) => extra.flushStorage(sliceName);
}
