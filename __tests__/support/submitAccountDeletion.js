import {fillField, pressButton} from './controls';

/** Completes the form of the open Delete account screen. */
export async function submitAccountDeletion(password) {
  await fillField('Current password', password);
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
}
