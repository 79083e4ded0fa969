/**
 * Provides pages on the preview's origin, each with empty storage of its own. A released page is
 * reused, because a new browser context costs about as much as loading the app.
 */
export function createPagePool({browser, url, pixelRatio}) {
  const idlePages = [];
  const openBlankDocument = page => page.goto(`${url}blank.html`);

  async function createPage() {
    const page = await browser.newPage({
      deviceScaleFactor: pixelRatio,
      reducedMotion: 'reduce',
    });
    await openBlankDocument(page);
    return page;
  }

  async function recyclePage(page) {
    await openBlankDocument(page);
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await page.evaluate(async () => {
      window.localStorage.clear();
      const cacheNames = await window.caches.keys();
      await Promise.all(cacheNames.map(name => window.caches.delete(name)));
    });
    [
      'console',
      'pageerror',
      'request',
      'requestfailed',
      'requestfinished',
    ].forEach(eventName => page.removeAllListeners(eventName));
    idlePages.push(page);
  }

  return {
    async acquirePage({hasFakeClock}) {
      const page = idlePages.pop() ?? (await createPage());
      if (!hasFakeClock) {
        return {page, release: () => recyclePage(page)};
      }
      // Playwright cannot uninstall its clock, so this page is not reused.
      await page.clock.install();
      return {page, release: () => page.close()};
    },
  };
}
