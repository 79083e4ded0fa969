import {classifyError} from '../utils/errors';

/** Returns the user's sentence for any thrown value or classified error. */
export function translateError(t, error) {
  const {reason, details} = classifyError(error);
  return t(
    [
      `errors.${reason}`,
      `organisation.errors.${reason}`,
      `binImport.errors.${reason}`,
      `admin.errors.${reason}`,
      'errors.unknown',
    ],
    {replace: details},
  );
}
