import {screen} from '@testing-library/react-native';
import {useEffect} from 'react';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {firestore} from '../../../functions/src/core/firebase';
import {
  deleteBin,
  saveBin,
} from '../../../src/services/firebase/organisationBins';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {createTestServices} from '../../support/createTestServices';
import {readCollection, resetEmulators} from '../../support/emulators';
import {createMapEvent, pressMap} from '../../support/maps';
import {openOrganisationTab} from '../../support/openOrganisationTab';
import {createBin, createOrganisationMember} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {offsetPosition} from '../../support/reports';
import {waitUntilStored} from '../../support/waitUntilStored';

let member;

beforeEach(async () => {
  await resetEmulators();
  member = await createOrganisationMember();
});

test('refuses a pin outside the territory', async () => {
  await renderApp({user: member, route: 'BinForm'});

  await pressControl('checkbox', 'Glass');
  await pressMap(offsetPosition(DEMO_POSITION, 20_000));
  await pressButton('Save');

  expect(
    await screen.findByText('The pin is outside your territory.'),
  ).toBeOnTheScreen();
  expect(await readCollection('bins')).toEqual([]);
});

test('keeps a pin that is placed just as the first GPS fix arrives', async () => {
  const position = offsetPosition(DEMO_POSITION, 300);
  // The circle mounts with the fix, and a child's effect runs before the form's.
  function TappingCircle() {
    useEffect(() => {
      screen.getByTestId('map').props.onPress(createMapEvent(position));
    }, []);
    return null;
  }
  const {setDevice} = await renderApp({
    user: member,
    route: 'BinForm',
    device: {gpsState: 'searching'},
    services: {maps: {Circle: TappingCircle}},
  });
  await pressControl('checkbox', 'Glass');

  setDevice({gpsState: 'available'});
  await screen.findByLabelText('Pin');
  await pressButton('Save');

  await screen.findByText('Bin saved');
  expect(await readCollection('bins')).toMatchObject([position]);
});

test('keeps the input when saving offline fails', async () => {
  const {setDevice} = await renderApp({user: member, route: 'BinForm'});
  await pressControl('checkbox', 'Glass');
  await pressMap(DEMO_POSITION);
  await fillField('Capacity note (optional)', '240 litres');

  setDevice({isOnline: false});
  await pressButton('Save');

  expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('240 litres')).toBeOnTheScreen();
});

test('takes a bin out of service', async () => {
  await createBin(member);
  await openOrganisationTab(member, 'Bins');

  await pressButton(/^Bin · Glass/);
  await pressControl('switch', /^In service/);
  await pressButton('Save');

  expect(
    await screen.findByRole('button', {
      name: /^Bin · Glass · Out of service/,
    }),
  ).toBeOnTheScreen();
});

test('filters the list to bins that are out of service', async () => {
  await createBin(member);
  await createBin(member, {categoryIds: ['paper'], active: false});
  await openOrganisationTab(member, 'Bins');

  await pressButton('Filter');
  await pressControl('radio', 'Out of service');

  await screen.findByText('1 bin');
  expect(await screen.findByText('Paper')).toBeOnTheScreen();
  expect(screen.queryByText('Glass')).toBeNull();
});

test('deletes one of two bins that share a position on the map', async () => {
  await createBin(member);
  await createBin(member, {categoryIds: ['paper']});
  await openOrganisationTab(member, 'Bins');

  await pressControl('radio', 'Map');
  await pressButton('2 bins');
  await pressButton('Bin · Paper');
  await pressButton('Delete bin');
  await pressButton('Delete');

  await screen.findByRole('button', {name: 'Bin · Glass'});
  expect(await readCollection('bins')).toMatchObject([
    {categoryIds: ['glass']},
  ]);
});

test('keeps the count of bins offline after a restart', async () => {
  await createBin(member);
  const {services, setDevice, restartApp, navigate} = await openOrganisationTab(
    member,
    'Bins',
  );
  await waitUntilStored(services, 'organisationBins/');
  await waitUntilStored(services, 'organisationBinCount/');

  setDevice({isOnline: false});
  await restartApp();
  navigate('Organisation');
  await pressControl('tab', 'Bins');

  expect(await screen.findByText('1 bin')).toBeOnTheScreen();
});

test("moves the map from the whole territory to the user's street", async () => {
  await openOrganisationTab(member, 'Bins');
  await pressControl('radio', 'Map');

  await pressButton('Back to my position');

  expect(screen.getByTestId('map').props.visibleRegion).toMatchObject({
    latitude: DEMO_POSITION.lat,
    longitude: DEMO_POSITION.lon,
    latitudeDelta: expect.closeTo(0.0054, 4),
  });
});

test('leads back to the list from a bin that a colleague has deleted', async () => {
  const bin = await createBin(member);
  const {navigate} = await openOrganisationTab(member, 'Bins');
  await screen.findByText('1 bin');
  await firestore.doc(`bins/${bin.id}`).delete();

  navigate('BinForm', {binId: bin.id});
  await screen.findByText('This no longer exists.');
  await pressButton('Close');

  expect(await screen.findByText('No bins yet')).toBeOnTheScreen();
});

test('accepts a repeated save and a repeated deletion', async () => {
  const services = await createTestServices({user: member});
  const bin = {
    id: 'bin1',
    orgId: member.orgId,
    kind: 'bin',
    categoryIds: ['glass'],
    note: '',
    active: true,
    ...DEMO_POSITION,
  };

  await saveBin(services.firebase, bin);
  await saveBin(services.firebase, bin);
  await deleteBin(services.firebase, bin.id);
  await deleteBin(services.firebase, bin.id);

  expect(await readCollection('bins')).toEqual([]);
});
