import {isSignedInAs} from '../../services/firebase/isSignedInAs';
import {createMutex} from '../../utils/createMutex';
import {AppError} from '../../utils/errors';
import {runWithTimeout} from '../../utils/runWithTimeout';

// Concurrent calls of one user contend for the same documents, so they run one at a time. A call
// that is still unanswered after this long no longer delays the next one.
const MAX_MUTEX_HOLD_MS = 10_000;

/** One period in which the phone is online and signed in as userId. Every queue request belongs to one. */
export function createConnection(services, userId) {
  const pendingRejecters = new Set();
  let isClosed = false;

  function isOpen() {
    return !isClosed && isSignedInAs(services.firebase, userId);
  }

  function createClosedError() {
    return new AppError('offline', `The connection of ${userId} is closed`);
  }

  return {
    isOpen,
    runExclusively: createMutex(MAX_MUTEX_HOLD_MS),

    /** Runs request(services). The SDKs attach the current user's token, so no await may follow the check. */
    async sendRequest(request, timeoutMs) {
      if (!isOpen()) {
        throw createClosedError();
      }
      let rejectResponse;
      const response = new Promise((resolve, reject) => {
        rejectResponse = reject;
        request(services).then(resolve, reject);
      });
      pendingRejecters.add(rejectResponse);
      try {
        return await runWithTimeout(response, timeoutMs);
      } finally {
        pendingRejecters.delete(rejectResponse);
      }
    },

    /** Stops waiting for every pending response. The requests may still reach the server. */
    close() {
      isClosed = true;
      pendingRejecters.forEach(reject => reject(createClosedError()));
    },
  };
}
