async function sendHubCommand(command) {
  const url = `http://${process.env.FIREBASE_EMULATOR_HUB}/functions/${command}`;
  const response = await fetch(url, {method: 'PUT'});
  if (!response.ok) {
    throw new Error(`PUT ${url} returned ${response.status}`);
  }
}

/** Runs `task` with the emulator's background triggers off, so that bulk writes queue no events. */
export async function runWithoutTriggers(task) {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    return await task();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}
