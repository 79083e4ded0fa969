import {ERROR_REASONS} from '@tidypin/domain';
import {HttpsError} from 'firebase-functions/https';

/** Creates the error for a refused request. The app translates `reason`; `message` is for developers. */
export function createRefusal(reason, message, details = {}) {
  if (!(reason in ERROR_REASONS)) {
    throw new Error(`reason "${reason}" is not a key of ERROR_REASONS`);
  }
  return new HttpsError(ERROR_REASONS[reason], message, {...details, reason});
}

export function createFieldRefusal(field, message) {
  return createRefusal('invalid-argument', `${field}: ${message}`, {field});
}
