import {readFileSync} from 'node:fs';
import path from 'node:path';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {PROJECT_ID} from '../emulators/settings';

async function loadRules(rules) {
  const environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: {rules},
  });
  await environment.cleanup();
}

/**
 * For a scenario's `prepare`: leaves collectionId without rules in the emulator for one picture.
 * A listener waits through a server failure, so only a refusal shows its error state.
 */
export async function denyAccess(collectionId) {
  const rules = readFileSync(
    path.join(__dirname, '../../firestore.rules'),
    'utf8',
  );
  await loadRules(rules.replace(`match /${collectionId}/`, 'match /unused/'));
  return {cleanUp: () => loadRules(rules)};
}
