import {DEFAULT_DEVICE_STATE} from '../fakes/deviceState';
import {PREVIEW_SETTINGS_KEY} from '../preview/previewSettings';
import {SCREEN_SIZES} from '../preview/screenSizes';
import {createPhoneDriver} from './createPhoneDriver';

// Chromium logs every 4xx response, and that is how the server refuses a request.
const REFUSAL_MESSAGE = /^Failed to load resource: .* status of 4\d\d/;

function collectConsoleErrors(page, previewUrl) {
  const errors = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    const {url} = message.location();
    const isRefusal =
      REFUSAL_MESSAGE.test(message.text()) && !url.startsWith(previewUrl);
    if (message.type() === 'error' && !isRefusal) {
      errors.push(`${message.text()} (${url})`);
    }
  });
  return errors;
}

/** Opens the app with empty storage. Its close() throws if the page logged an error. */
export async function openPhone({
  pagePool,
  url,
  device,
  language = 'en',
  fontScale = 1,
  screenSize = SCREEN_SIZES.standard,
  hasFakeClock = false,
}) {
  const settings = {
    device: {...DEFAULT_DEVICE_STATE, languages: [language], ...device},
    fontScale,
    isRightToLeft: language === 'ar',
  };
  const {page, release} = await pagePool.acquirePage({hasFakeClock});
  await page.setViewportSize(screenSize);
  await page.evaluate(
    entry => window.localStorage.setItem(...entry),
    [PREVIEW_SETTINGS_KEY, JSON.stringify(settings)],
  );
  const consoleErrors = collectConsoleErrors(page, url);
  const driver = createPhoneDriver(page, language);

  async function close() {
    // Leaving the app aborts its requests, which is not an error of the app.
    const errorText = consoleErrors.join('\n');
    await release();
    if (errorText) {
      throw new Error(`Console errors:\n${errorText}`);
    }
  }

  try {
    await page.goto(url);
    await page.waitForFunction(() => window.phoneControls?.isNavigationReady());
  } catch (error) {
    await close();
    throw error;
  }
  return {...driver, close};
}
