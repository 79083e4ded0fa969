// Each function returns the `query` of an endpoint that calls one function of services/firebase.

/** Calls `callService(firebase, argument)`. */
export function createServiceQuery(callService) {
  return argument =>
    ({firebase}) =>
      callService(firebase, argument);
}

/** Calls `fetchServicePage(firebase, {...argument, cursor})` for an infinite query. */
export function createServicePageQuery(fetchServicePage) {
  return ({queryArg, pageParam: cursor}) =>
    ({firebase}) =>
      fetchServicePage(firebase, {...queryArg, cursor});
}
