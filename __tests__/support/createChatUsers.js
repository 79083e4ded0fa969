import {resetEmulators} from './emulators';
import {createUser} from './users';

/** Resets the emulators and returns two new users, `{maya, tomas}`. */
export async function createChatUsers() {
  await resetEmulators();
  const [maya, tomas] = await Promise.all([
    createUser({displayName: 'Maya K.'}),
    createUser({displayName: 'Tomás R.'}),
  ]);
  return {maya, tomas};
}
