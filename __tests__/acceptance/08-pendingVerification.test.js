import {screen} from '@testing-library/react-native';
import {pressControl} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {createOrganisationMember} from '../support/organisations';
import {renderApp} from '../support/renderApp';

beforeEach(resetEmulators);

test('acceptance 8: an unverified organisation sees "Pending verification" and cannot add a bin', async () => {
  const user = await createOrganisationMember({status: 'pending'});
  await renderApp({user, route: 'Organisation'});

  await pressControl('tab', 'Bins');

  expect(screen.getByText('Pending verification')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add bin'})).toBeDisabled();
});
