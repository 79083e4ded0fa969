import {screen} from '@testing-library/react-native';
import {openMenuItem} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 1: a new account has no contributions and Dashboard counts of 0', async () => {
  await renderApp({user: await createUser()});

  await openMenuItem('My Contributions');
  expect(await screen.findByText('You have no reports yet.')).toBeOnTheScreen();

  await openMenuItem('Dashboard');
  expect(await screen.findByLabelText('Registered · 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cleaned · 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Uncleaned · 0')).toBeOnTheScreen();
});
