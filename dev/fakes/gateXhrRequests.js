import {waitForGates} from './fetchGate';

/** Applies the fetch gates to XMLHttpRequest, which Firestore uses for count queries. */
export function gateXhrRequests() {
  global.XMLHttpRequest = class extends global.XMLHttpRequest {
    open(method, url, ...options) {
      this.requestUrl = String(url);
      super.open(method, url, ...options);
    }

    send(body) {
      waitForGates(this.requestUrl).then(
        () => this.sendUnlessAborted(body),
        () => {
          // Only a request that was sent reports its abort, which the SDK reads as a network failure.
          this.sendUnlessAborted();
          this.abort();
        },
      );
    }

    sendUnlessAborted(body) {
      if (!this.isAborted) {
        super.send(body);
      }
    }

    abort() {
      this.isAborted = true;
      super.abort();
    }
  };
}
