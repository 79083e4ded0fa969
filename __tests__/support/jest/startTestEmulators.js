import {getTestPortOffset} from '../../../dev/emulators/settings';
import {ensureEmulators} from '../../../dev/emulators/startEmulators';
import stopTestEmulators from './stopTestEmulators';

export default async function startTestEmulators({maxWorkers}) {
  const results = await Promise.allSettled(
    Array.from({length: maxWorkers}, (_, index) =>
      ensureEmulators(getTestPortOffset(index + 1)),
    ),
  );
  global.testEmulators = results.flatMap(result => result.value ?? []);

  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await stopTestEmulators();
    throw failure.reason;
  }
}
