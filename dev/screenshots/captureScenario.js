import {firestore} from '../../functions/src/core/firebase';

const SLOW_STATE_DELAY_MS = 15_000;

async function performScenario(phone, scenario) {
  const {account, route, params, device = {}, steps, isSlow} = scenario;
  await (account ? phone.signIn(account) : phone.waitUntilIdle());
  if ('isOnline' in device || 'serverState' in device) {
    await phone.setDevice(device);
  }
  if (route) {
    await phone.navigate(route, params);
  }
  await steps?.(phone, scenario);
  if (isSlow) {
    await phone.page.clock.fastForward(SLOW_STATE_DELAY_MS);
    await phone.waitUntilIdle();
  }
}

/** Writes the picture also when a step fails, since it shows why. */
async function capturePreparedScenario(preview, scenario) {
  const {account, language = 'en', fontScale, screenSize, isSlow} = scenario;
  // Signing in needs the connection, so these two fields apply after it.
  const {isOnline, serverState, ...device} = scenario.device ?? {};
  if (account) {
    await firestore.doc(`users/${account.id}`).update({language});
  }

  const phone = await preview.openPhone({
    device,
    language,
    fontScale,
    screenSize,
    hasFakeClock: isSlow,
  });
  try {
    await performScenario(phone, scenario);
  } finally {
    await phone.page.screenshot({path: scenario.outputPath});
    await phone.close();
  }
}

/** `prepare` may return a `cleanUp` that restores the demo data it changed. */
export async function captureScenario(preview, definition) {
  const scenario = {...definition, ...(await definition.prepare?.())};
  try {
    await capturePreparedScenario(preview, scenario);
  } finally {
    await scenario.cleanUp?.();
  }
}
