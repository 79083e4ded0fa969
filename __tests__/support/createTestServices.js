import {signInWithEmailAndPassword} from 'firebase/auth';
import {createNodeServices} from '../../dev/fakes/node/createNodeServices';
import {onTestFinished} from './jest/onTestFinished';

/**
 * Returns fake services that last for the current test, signed in as `user` if there is one.
 * `overrides` maps a service to the members to replace; a function receives the fakes and returns that map.
 */
export async function createTestServices({user, overrides = {}} = {}) {
  const {services, dispose} = await createNodeServices();
  onTestFinished(dispose);

  Object.entries(
    typeof overrides === 'function' ? overrides(services) : overrides,
  ).forEach(([name, members]) => Object.assign(services[name], members));

  if (user) {
    const {auth} = services.firebase;
    await signInWithEmailAndPassword(auth, user.email, user.password);
  }
  return services;
}
