import {setTimeout as sleep} from 'node:timers/promises';

const IDLE_PERIOD_MS = 500;
const POLL_INTERVAL_MS = 100;
const IDLE_TIMEOUT_MS = 45_000;
// A spinner with no request behind it is either waiting for Firestore or meant to stay.
const SPINNER_IDLE_PERIOD_MS = 4000;
const SPINNER_SELECTOR = '[role=progressbar]:not([aria-valuenow]):visible';

function isLongPoll(request) {
  return request.method() === 'GET' && request.url().includes('/channel?');
}

/** Returns a function that resolves once the page has no request in flight and its content is stable. */
export function createIdleWaiter(page) {
  const pendingRequests = new Set();
  let lastActivityTime;
  const recordActivity = () => {
    lastActivityTime = Date.now();
  };
  const finishRequest = request =>
    pendingRequests.delete(request) && recordActivity();

  page.on('request', request => {
    if (request.isNavigationRequest()) {
      pendingRequests.clear();
    }
    if (!isLongPoll(request)) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  return async function waitUntilIdle({isSpinnerExpected = false} = {}) {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    let previousText;
    while (Date.now() < deadline) {
      const text = await page.evaluate(() => document.body.textContent);
      if (text !== previousText || pendingRequests.size > 0) {
        recordActivity();
      }
      previousText = text;

      const idleMs = Date.now() - lastActivityTime;
      const isIdle =
        idleMs > SPINNER_IDLE_PERIOD_MS ||
        (idleMs > IDLE_PERIOD_MS &&
          (isSpinnerExpected ||
            (await page.locator(SPINNER_SELECTOR).count()) === 0));
      if (isIdle) {
        return;
      }
      await sleep(POLL_INTERVAL_MS);
    }
    const pendingUrls = [...pendingRequests].map(request => request.url());
    throw new Error(
      `The page is not idle after ${IDLE_TIMEOUT_MS} ms; pending requests: [${pendingUrls}]`,
    );
  };
}
