import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {getRegionAround} from '../../../src/utils/coordinates';
import {pressButton} from '../../support/controls';
import {resetEmulators} from '../../support/emulators';
import {createDocuments} from '../../support/geoSearch/createDocuments';
import {
  addReportFields,
  storeDocuments,
} from '../../support/geoSearch/storeDocuments';
import {panMap} from '../../support/maps';
import {renderApp} from '../../support/renderApp';
import {createUser} from '../../support/users';

const BEACH = {lat: 44.1, lon: 12.5};
const ESTIMATE_TITLE = /^About \d+ within 5 km/;
const cityReports = createDocuments(500, DEMO_POSITION, 5500, 'city');

let user;

beforeAll(async () => {
  await resetEmulators();
  user = await createUser();
  const beachReports = createDocuments(24, BEACH, 0, 'beach');
  await storeDocuments({
    reports: [...cityReports, ...beachReports].map(addReportFields),
  });
});

test('draws counts, an estimate and the nearest report', async () => {
  await renderApp({user});

  await screen.findByText(ESTIMATE_TITLE);
  expect(screen.getAllByLabelText(/^\d+ reports$/).length).toBeGreaterThan(10);
  expect(screen.getByLabelText(/^city-0 · /)).toBeOnTheScreen();
});

test('mounts at most 150 markers, which stop tracking view changes', async () => {
  const {services} = await renderApp({user});
  await screen.findByText(ESTIMATE_TITLE);
  const getMarkers = () => screen.UNSAFE_getAllByType(services.maps.Marker);

  expect(getMarkers().length).toBeLessThanOrEqual(150);
  await waitFor(() =>
    expect(getMarkers().some(({props}) => props.tracksViewChanges)).toBe(false),
  );
});

test('pressing a count zooms in', async () => {
  await renderApp({user});
  await screen.findByText(ESTIMATE_TITLE);
  const getLatitudeDelta = () =>
    screen.getByTestId('map').props.visibleRegion.latitudeDelta;
  const initialDelta = getLatitudeDelta();

  fireEvent.press(screen.getAllByLabelText(/^\d+ reports$/)[0]);

  expect(getLatitudeDelta()).toBeLessThan(initialDelta / 2);
});

test('zooming in loads the reports that were only counted', async () => {
  await renderApp({user});
  await screen.findByText(ESTIMATE_TITLE);

  await panMap(getRegionAround(cityReports[300], 300));

  expect(await screen.findByLabelText(/^Pin · city-300/)).toBeOnTheScreen();
});

test('reports at one position open as a list', async () => {
  await renderApp({user, device: {position: BEACH}});
  await pressButton('24 reports');
  await screen.findByRole('heading', {name: '24 reports'});

  await pressButton(/^beach-11 · /);

  expect(
    await screen.findByRole('heading', {name: 'beach-11'}),
  ).toBeOnTheScreen();
});
