export default async function stopTestEmulators() {
  await Promise.all(global.testEmulators.map(emulators => emulators.stop()));
}
