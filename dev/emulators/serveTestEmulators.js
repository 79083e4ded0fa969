import {getTestPortOffset} from './settings';
import {startEmulators} from './startEmulators';

async function serveTestEmulators() {
  const emulators = await startEmulators({portOffset: getTestPortOffset()});
  process.once('SIGINT', emulators.stop);
  process.once('SIGTERM', emulators.stop);
  console.log(`Test emulators are ready. Logs: ${emulators.logDirectory}`);
}

serveTestEmulators();
