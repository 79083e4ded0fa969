import {chromium} from 'playwright-core';
import {getTestPortOffset} from '../emulators/settings';
import {findExecutable} from '../findExecutable';
import {startPreviewServer} from '../preview/startPreviewServer';
import {createPagePool} from './createPagePool';
import {openPhone} from './openPhone';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-lcd-text',
  '--disable-quic',
  '--disable-sync',
  '--font-render-hinting=none',
  '--no-first-run',
];

function getChromiumPath() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ?? findExecutable(CHROMIUM_NAMES);
  if (!chromiumPath) {
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return chromiumPath;
}

/** Builds the preview for the test emulators, serves it and starts Chromium. */
export async function launchPreview({pixelRatio = 1} = {}) {
  const browser = await chromium.launch({
    executablePath: getChromiumPath(),
    args: CHROMIUM_ARGUMENTS,
    // Playwright's own handler would exit before the emulators have stopped.
    handleSIGINT: false,
  });
  const server = await startPreviewServer({
    portOffset: getTestPortOffset(),
    isDevelopment: false,
  }).catch(async error => {
    await browser.close();
    throw error;
  });
  const pagePool = createPagePool({browser, url: server.url, pixelRatio});

  return {
    openPhone: options => openPhone({pagePool, url: server.url, ...options}),
    async close() {
      server.stop();
      await browser.close();
    },
  };
}
