import {AppError} from '../../src/utils/errors';
import {createEmitter} from './createEmitter';

// Longer than the 15 s after which the app shows its slow state.
const SLOW_DELAY_MS = 20_000;

/** Adds setFault to any MediaStore. With a fake `network`, the store also follows its state. */
export function addMediaFaults(mediaStore, network) {
  const faultChanges = createEmitter();
  let fault = null;

  function waitForDelayOrFaultChange() {
    let timer;
    const delay = new Promise(resolve => {
      timer = setTimeout(resolve, SLOW_DELAY_MS);
    });
    return Promise.race([delay, faultChanges.waitForNext()]).finally(() =>
      clearTimeout(timer),
    );
  }

  async function runWithFault(sendRequest) {
    const isReachable = !network || (await network.waitForConnection());
    if (!isReachable || fault === 'fail') {
      throw new AppError('unavailable', 'The media store is unreachable');
    }
    if (fault === 'refuse') {
      throw new AppError('photo-invalid', 'The media fault is "refuse"');
    }
    const result = await sendRequest();
    if (fault === 'slow') {
      await waitForDelayOrFaultChange();
    }
    return result;
  }

  return {
    upload: (localUri, key) =>
      runWithFault(() => mediaStore.upload(localUri, key)),
    remove: url => runWithFault(() => mediaStore.remove(url)),

    /** null, 'slow', 'fail' (transient) or 'refuse' (permanent). A change ends a slow call's delay. */
    setFault(nextFault) {
      if (nextFault !== fault) {
        fault = nextFault;
        faultChanges.emit();
      }
    },
  };
}
