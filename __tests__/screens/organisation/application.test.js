import {screen} from '@testing-library/react-native';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {readCollection, resetEmulators} from '../../support/emulators';
import {panMap} from '../../support/maps';
import {
  createOrganisationMember,
  setOrganisationStatus,
  TERRITORY_BBOX,
} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {createUser} from '../../support/users';

beforeEach(resetEmulators);

test('applies with a territory framed across the antimeridian', async () => {
  await renderApp({user: await createUser(), route: 'Organisation'});

  await pressButton('Register an organisation');
  await fillField('Organisation name', 'Taveuni Council');
  await fillField('Work e-mail or phone', 'waste@example.org');
  await pressButton('Territory');
  await panMap({
    latitude: -17,
    longitude: 180,
    latitudeDelta: 1,
    longitudeDelta: 1,
  });
  await pressButton('Use this area');
  await pressButton('Send application');

  expect(await screen.findByText('Pending verification')).toBeOnTheScreen();
  expect(await readCollection('organisations')).toMatchObject([
    {
      territoryBBox: [
        179.58,
        expect.closeTo(-17.42),
        -179.58,
        expect.closeTo(-16.58),
      ],
    },
  ]);
});

test('shows the reason for a rejection and resubmits the correction', async () => {
  const user = await createOrganisationMember({
    status: 'rejected',
    statusReason: 'Use the legal name',
  });
  await renderApp({user, route: 'Organisation'});
  await screen.findByText('Use the legal name');

  await pressButton('Edit and send again');
  await fillField('Organisation name', 'Riverside Borough');
  await pressButton('Send application');

  expect(await screen.findByText('Pending verification')).toBeOnTheScreen();
  expect(await readCollection('organisations')).toMatchObject([
    {name: 'Riverside Borough', territoryBBox: TERRITORY_BBOX},
  ]);
});

test('unlocks the open app on verification and locks it on revocation', async () => {
  const user = await createOrganisationMember({status: 'pending'});
  await renderApp({user, route: 'Organisation'});
  await pressControl('tab', 'Bins');

  await setOrganisationStatus(user.orgId, 'verified');
  await screen.findByText('No bins yet');
  await setOrganisationStatus(user.orgId, 'revoked');

  expect(await screen.findByText('Verification revoked')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add bin'})).toBeDisabled();
});
