import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {fillField, pressButton} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {createReport} from '../support/reports';
import {createUser} from '../support/users';

async function setLaunchLinkToReport() {
  const report = await createReport(await createUser({displayName: 'Li Wei'}));
  Linking.getInitialURL.mockResolvedValue(`tidypin://reports/${report.id}`);
}

const findCleanupButton = () =>
  screen.findByRole('button', {name: /^Mark cleaned/});

beforeEach(resetEmulators);
afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('a link at launch opens its report', async () => {
  const {restartApp} = await renderApp({user: await createUser()});
  await setLaunchLinkToReport();

  await restartApp();

  expect(await findCleanupButton()).toBeOnTheScreen();
});

test('a link opened while signed out opens its report after sign-in', async () => {
  const {email, password} = await createUser();
  await setLaunchLinkToReport();
  await renderApp();

  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');

  expect(await findCleanupButton()).toBeOnTheScreen();
});
