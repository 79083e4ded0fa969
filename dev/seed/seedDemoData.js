import {seedCategories} from '../../functions/src/categories/seedCategories';
import {firestore} from '../../functions/src/core/firebase';
import {runWithoutTriggers} from '../emulators/runWithoutTriggers';
import {seedAccounts} from './seedAccounts';
import {seedChat} from './seedChat';
import {seedCompetitions} from './seedCompetitions';
import {seedModeration} from './seedModeration';
import {seedOrganisations} from './seedOrganisations';
import {seedReports} from './seedReports';

const SEED_STEPS = [
  seedCategories,
  seedAccounts,
  seedCompetitions,
  seedReports,
  seedOrganisations,
  seedChat,
  seedModeration,
];

/**
 * Fills the emulators once, and returns whether this call did.
 * Call selectEmulators before importing this module.
 */
export async function seedDemoData() {
  const markerReference = firestore.doc('demoSeed/marker');
  if ((await markerReference.get()).exists) {
    return false;
  }
  const now = new Date();
  await runWithoutTriggers(async () => {
    for (const runStep of SEED_STEPS) {
      await runStep({now});
    }
  });
  await markerReference.set({seededAt: now});
  return true;
}
