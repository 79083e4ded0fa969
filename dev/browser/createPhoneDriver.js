import {createIdleWaiter} from './createIdleWaiter';

/**
 * Drives the app in `page` as a user would. Each `name` is a translation key (with `values`),
 * literal text or a RegExp. Every action waits until the app is idle again.
 */
export function createPhoneDriver(page, language) {
  const waitForPage = createIdleWaiter(page);
  let serverState = 'available';

  const waitUntilIdle = () =>
    waitForPage({isSpinnerExpected: serverState === 'stalled'});

  const callControl = (controlName, ...values) =>
    page.evaluate(
      call => window.phoneControls[call.controlName](...call.values),
      {controlName, values},
    );

  const translateText = (name, values) =>
    typeof name === 'string'
      ? callControl('translateText', language, name, values)
      : name;

  /** Prefers an exact match. Of several, the last is in the topmost screen, sheet or dialog. */
  async function findElement(createLocator, name, values) {
    const text = await translateText(name, values);
    const getVisibleLocator = exact =>
      createLocator(text, exact).filter({visible: true});
    await getVisibleLocator(false).first().waitFor();
    const hasExactMatch = (await getVisibleLocator(true).count()) > 0;
    return hasExactMatch && typeof text === 'string'
      ? getVisibleLocator(true).last()
      : getVisibleLocator(false).first();
  }

  const findByRole = (role, ...query) =>
    findElement((name, exact) => page.getByRole(role, {name, exact}), ...query);

  const defineAction =
    perform =>
    async (...values) => {
      await perform(...values);
      await waitUntilIdle();
    };

  async function clickControl(...query) {
    const control = await findByRole(...query);
    await control.click();
    // A phone has no hover state.
    await page.mouse.move(0, 0);
  }

  return {
    page,
    waitUntilIdle,
    findByRole,
    findByText: (...query) =>
      findElement((text, exact) => page.getByText(text, {exact}), ...query),
    press: defineAction(clickControl),
    fill: defineAction(async (name, text) => {
      const field = await findElement(
        (label, exact) =>
          page.getByLabel(label, {exact}).and(page.locator('input, textarea')),
        name,
      );
      await field.fill(text);
    }),
    /** Presses the control and answers its file chooser with Playwright's `files`. */
    chooseFiles: defineAction(async (files, ...query) => {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        clickControl(...query),
      ]);
      await fileChooser.setFiles(files);
    }),
    scroll: defineAction(async distancePixels => {
      const {width, height} = page.viewportSize();
      await page.mouse.move(width - 4, height * 0.6);
      await page.mouse.wheel(0, distancePixels);
    }),
    navigate: defineAction((...route) => callControl('openRoute', ...route)),
    setDevice: defineAction(changes => {
      serverState = changes.serverState ?? serverState;
      return callControl('setDevice', changes);
    }),
    signIn: defineAction(async ({email, password}) => {
      await callControl('signIn', {email, password});
      await page.waitForFunction(() => window.phoneControls.isMenuMounted());
    }),
  };
}
