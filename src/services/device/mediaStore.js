import {createHttpMediaStore} from '../firebase/httpMediaStore';

export function createDeviceMediaStore({auth, baseUrl}) {
  // React Native streams a `{uri}` body from disk. Fetching a file into a Blob fails on Android.
  return createHttpMediaStore({
    auth,
    baseUrl,
    createRequestBody: uri => ({uri}),
  });
}
