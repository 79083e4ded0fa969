import {onCall} from 'firebase-functions/https';
import {z} from 'zod';
import {requireActiveUser} from './authorization.js';
import {DEFAULT_OPTIONS} from './options.js';
import {parseInput} from './schemas.js';

/**
 * Defines a callable that authorizes the caller, validates the input and runs
 * `handler({caller, input, now})`. Tests and the demo seed call a handler with their own `now`.
 */
export function defineCallable({
  schema = z.strictObject({}),
  authorize = requireActiveUser,
  options,
  handler,
}) {
  return onCall({...DEFAULT_OPTIONS, ...options}, async request => {
    const caller = await authorize(request.auth);
    const input = parseInput(schema, request.data ?? {});
    return handler({caller, input, now: new Date()});
  });
}
