import {waitUntil} from './waitUntil';

/** redux-persist writes on a timer, so a restart right after a change would lose it. */
export function waitUntilStored({storage}, text) {
  return waitUntil(() => JSON.stringify(storage.getEntries()).includes(text));
}
