import {AppError} from '../../../src/utils/errors';

export const LATENCY_MS = 10;

// Longer than both of the queue's timeouts.
const LATE_DELIVERY_MS = 100_000;

function sleep(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

function createNetworkError() {
  return Object.assign(new Error('internal'), {code: 'functions/internal'});
}

/** Each fault takes deliverRequest, which passes the request to the server. */
const FAULTS = {
  none: deliverRequest => deliverRequest(),
  'lost-request': () => Promise.reject(createNetworkError()),
  'lost-response': deliverRequest =>
    deliverRequest().finally(() => Promise.reject(createNetworkError())),
  'late-request': deliverRequest =>
    sleep(LATE_DELIVERY_MS).then(deliverRequest),
  'no-response': () => new Promise(() => {}),
  refusal: () =>
    Promise.reject(new AppError('account-suspended', 'Injected refusal')),
};

/** Carries requests to `server`, logs them in `requests`, and applies the injected faults. */
export function createTransport(server) {
  const requests = [];
  const faultsByName = {};

  return {
    requests,

    getRequestCount: name =>
      requests.filter(request => request.name === name).length,

    getFaultCount: () => Object.values(faultsByName).flat().length,

    /** Applies `fault`, a key of FAULTS, to the next requestCount requests called `name`. */
    addFault(name, fault, requestCount = 1) {
      (faultsByName[name] ??= []).push(...Array(requestCount).fill(fault));
    },

    async sendRequest(name, userId, input) {
      const fault = faultsByName[name]?.shift() ?? 'none';
      requests.push({name, userId, input, sentAt: Date.now()});
      await sleep(LATENCY_MS / 2);
      return FAULTS[fault](() =>
        server.handleRequest(name, userId, input),
      ).finally(() => sleep(LATENCY_MS / 2));
    },
  };
}
