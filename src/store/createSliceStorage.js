import {AppError} from '../utils/errors';

/** Raising this needs a redux-persist migration for every slice whose shape changes. */
export const STORAGE_VERSION = 1;

/** Returns the version of a redux-persist value, or null if the value is corrupt. */
function parseVersion(value) {
  try {
    const fields = Object.entries(JSON.parse(value)).map(([name, json]) => [
      name,
      JSON.parse(json),
    ]);
    return Object.fromEntries(fields)._persist.version;
  } catch {
    return null;
  }
}

/**
 * The redux-persist storage engine of one slice. On its own, redux-persist discards write errors
 * and overwrites a value that it failed to read with the initial state.
 */
export function createSliceStorage(storage, {isIrreplaceable}) {
  let readError = null;
  let failedWrite = null;
  let lastWrite = Promise.resolve();

  async function readValue(key) {
    const value = await storage.getItem(key);
    if (!value) {
      return null;
    }
    const version = parseVersion(value);
    if (version > STORAGE_VERSION) {
      throw new Error(`version (${version}) exceeds ${STORAGE_VERSION}`);
    }
    if (version === null && isIrreplaceable) {
      await storage.setItem(`${key}:corrupt`, value);
    }
    return version === null ? null : value;
  }

  async function writeValue({key, value}) {
    try {
      await storage.setItem(key, value);
      failedWrite = null;
    } catch (error) {
      failedWrite = {key, value, error};
    }
  }

  return {
    async getItem(key) {
      try {
        return await readValue(key).catch(() => readValue(key));
      } catch (error) {
        if (isIrreplaceable) {
          readError = new AppError(
            'storage-unreadable',
            `Cannot read ${key}: ${error.message}`,
          );
        }
        return null;
      }
    },

    setItem(key, value) {
      // Writes are chained, so that an older value never overwrites a newer one.
      if (!readError) {
        lastWrite = lastWrite.then(() => writeValue({key, value}));
      }
      return lastWrite;
    },

    removeItem: key => storage.removeItem(key),

    /** Repeats the last write if it failed, and rejects unless the latest value is stored. */
    async ensureWritten() {
      if (readError) {
        throw readError;
      }
      lastWrite = lastWrite.then(() => failedWrite && writeValue(failedWrite));
      await lastWrite;
      if (failedWrite) {
        throw new AppError(
          'storage-full',
          `Cannot write ${failedWrite.key}: ${failedWrite.error.message}`,
        );
      }
    },
  };
}
