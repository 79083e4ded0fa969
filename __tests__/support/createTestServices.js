import {signInWithEmailAndPassword} from 'firebase/auth';
import {createNodeServices} from '../../dev/fakes/node/createNodeServices';
import {onTestFinished} from './jest/onTestFinished';

/**
 * Node's fetch parses JSON outside Jest's sandbox. Firestore tests a filter's value with
 * `instanceof Array`, so it would refuse an array that a callable has returned.
 */
function parseResponsesInSandbox() {
  const jsonSpy = jest
    .spyOn(global.Response.prototype, 'json')
    .mockImplementation(async function parseBody() {
      return JSON.parse(await this.text());
    });
  onTestFinished(() => jsonSpy.mockRestore());
}

/**
 * Returns fake services that last for the current test, signed in as `user` if there is one.
 * `overrides` maps a service to the members to replace; a function receives the fakes and returns that map.
 */
export async function createTestServices({user, overrides = {}} = {}) {
  parseResponsesInSandbox();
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
