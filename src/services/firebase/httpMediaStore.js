import {AppError} from '../../utils/errors';

// Android's HTTP client has no default timeout.
const REQUEST_TIMEOUT_MS = 90_000;

async function createResponseError(response) {
  // A proxy or the platform answers without a JSON body, and so without a reason.
  const isJson = response.headers.get('Content-Type')?.includes('json');
  const {error} = isJson ? await response.json() : {};
  return new AppError(
    error?.reason ?? 'unavailable',
    `serveMedia returned ${response.status}: ${error?.message ?? 'no error message'}`,
  );
}

/**
 * The MediaStore backed by the serveMedia function at baseUrl.
 * createRequestBody(localPath) returns the platform's fetch body for a local file.
 */
export function createHttpMediaStore({auth, baseUrl, createRequestBody}) {
  async function sendRequest(url, {headers, ...options}) {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new AppError('unauthenticated', 'auth.currentUser is null');
    }
    const idToken = await auth.currentUser.getIdToken();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const response = await fetch(url, {
      ...options,
      headers: {...headers, Authorization: `Bearer ${idToken}`},
      signal: controller.signal,
    })
      .catch(error => {
        throw new AppError(
          'unavailable',
          `${options.method} ${url} failed: ${error.message}`,
        );
      })
      .finally(() => clearTimeout(timer));
    if (!response.ok) {
      throw await createResponseError(response);
    }
    return response;
  }

  return {
    async upload(localPath, key) {
      const response = await sendRequest(`${baseUrl}/${key}`, {
        method: 'PUT',
        headers: {'Content-Type': 'image/jpeg'},
        body: await createRequestBody(localPath),
      });
      const {url} = await response.json();
      return url;
    },

    async remove(url) {
      // The ID token is sent to baseUrl only, whichever host the stored url names.
      await sendRequest(`${baseUrl}/${url.split('/').at(-1)}`, {
        method: 'DELETE',
      });
    },
  };
}
