import {fireEvent, screen} from '@testing-library/react-native';
import {confirmDialog} from '../../support/confirmDialog';
import {fillField, pressButton} from '../../support/controls';
import {readDocument, resetEmulators} from '../../support/emulators';
import {
  createBin,
  createOrganisationMember,
  setOrganisationStatus,
  TERRITORY_BBOX,
} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {createAdmin} from '../../support/users';

let admin;
let orgId;

beforeEach(async () => {
  await resetEmulators();
  admin = await createAdmin();
  ({orgId} = await createOrganisationMember({status: 'pending'}));
});

const openApplication = () =>
  renderApp({user: admin, route: 'AdminOrganisation', params: {orgId}});
const readOrganisation = () => readDocument(`organisations/${orgId}`);

// The sheet's button has the same name as the one that opened it.
const submitRejection = () =>
  fireEvent.press(
    screen.getAllByRole('button', {name: 'Reject application'}).at(-1),
  );

test('a verified application leaves the waiting count and enters the log', async () => {
  const {navigate} = await renderApp({user: admin, route: 'Admin'});

  await pressButton('Verifications · 1 · Waiting');
  await pressButton(/Riverside Council/);
  await pressButton('Verify');
  await confirmDialog('Verify');
  await screen.findByRole('button', {name: 'Revoke verification'});
  navigate('Admin');

  expect(
    await screen.findByRole('button', {name: 'Verifications · 0 · All done'}),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {
      name: /Organisation verified.*Riverside Council.*By Ada M\./s,
    }),
  ).toBeOnTheScreen();
});

test('a rejection keeps its reason through a failed attempt', async () => {
  const {setDevice} = await openApplication();
  await pressButton('Reject application');
  await fillField('The reason they will read', 'No answer.');

  setDevice({isOnline: false});
  submitRejection();
  await screen.findByText('You are offline. Connect and try again.');
  setDevice({isOnline: true});
  submitRejection();

  expect(await screen.findByText('Reason: No answer.')).toBeOnTheScreen();
});

test("a revoked organisation's bins are taken off the map", async () => {
  const bin = await createBin({orgId});
  await setOrganisationStatus(orgId, 'revoked');
  await openApplication();

  await pressButton('Take off the map');
  await confirmDialog('Take off the map');
  await screen.findByText('Taken off the map');

  expect(await readDocument(`bins/${bin.id}`)).toMatchObject({active: false});
});

test('a territory is corrected on the map', async () => {
  await openApplication();

  await pressButton('Correct territory');
  await pressButton('Zoom out');
  await pressButton('Use this area');
  await screen.findByText('Territory corrected');

  const {territoryBBox} = await readOrganisation();
  expect(territoryBBox[0]).toBeLessThan(TERRITORY_BBOX[0]);
});
