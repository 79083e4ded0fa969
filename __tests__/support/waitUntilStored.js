import {waitUntil} from './waitUntil';

/** Waits until the persisted value of the slice sliceName contains `text`. */
export function waitUntilStored({storage}, sliceName, text) {
  return waitUntil(async () =>
    (await storage.getItem(`tidypin:${sliceName}`))?.includes(text),
  );
}
