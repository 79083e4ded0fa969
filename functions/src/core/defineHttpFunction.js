import {HttpsError, onRequest} from 'firebase-functions/https';
import {DEFAULT_OPTIONS} from './options.js';

function sendError(response, status, error) {
  response.status(status).set('Cache-Control', 'no-store').json({error});
}

/**
 * Defines a CORS-enabled HTTP function. `handlers` maps a method to `(request, response)`;
 * GET also serves HEAD. A refusal becomes `{error: {reason, message}}` with its HTTP status.
 */
export function defineHttpFunction({options, handlers}) {
  return onRequest(
    {...DEFAULT_OPTIONS, cors: '*', ...options},
    async (request, response) => {
      response.set('X-Content-Type-Options', 'nosniff');
      const method = request.method === 'HEAD' ? 'GET' : request.method;
      if (!(method in handlers)) {
        const allowedMethods = Object.keys(handlers).join(', ');
        sendError(response.set('Allow', allowedMethods), 405, {
          reason: 'method-not-allowed',
          message: `method is ${method}; expected ${allowedMethods}`,
        });
        return;
      }
      try {
        await handlers[method](request, response);
      } catch (error) {
        if (!(error instanceof HttpsError)) {
          throw error;
        }
        sendError(response, error.httpErrorCode.status, {
          ...error.details,
          message: error.message,
        });
      }
    },
  );
}
