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
  browser,
  url,
  device,
  language = 'en',
  fontScale = 1,
  screenSize = SCREEN_SIZES.standard,
  pixelRatio = 1,
  hasFakeClock = false,
}) {
  const settings = {
    device: {...DEFAULT_DEVICE_STATE, languages: [language], ...device},
    fontScale,
    isRightToLeft: language === 'ar',
  };
  const localStorage = [
    {name: PREVIEW_SETTINGS_KEY, value: JSON.stringify(settings)},
  ];
  const context = await browser.newContext({
    viewport: screenSize,
    deviceScaleFactor: pixelRatio,
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [{origin: new URL(url).origin, localStorage}],
    },
  });
  if (hasFakeClock) {
    await context.clock.install();
  }
  const page = await context.newPage();
  const consoleErrors = collectConsoleErrors(page, url);
  const driver = createPhoneDriver(page, language);

  async function close() {
    await context.close();
    if (consoleErrors.length > 0) {
      throw new Error(`Console errors:\n${consoleErrors.join('\n')}`);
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
