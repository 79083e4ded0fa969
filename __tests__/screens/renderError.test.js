import {screen} from '@testing-library/react-native';
import {fakeMaps} from '../../dev/fakes/node/fakeMaps';
import {openMenuItem, pressButton} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {onTestFinished} from '../support/jest/onTestFinished';
import {renderApp} from '../support/renderApp';
import {createUser} from '../support/users';

function FailingMapView() {
  throw new Error('MapView cannot render');
}

async function renderWithFailingMap() {
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => consoleSpy.mockRestore());
  const app = await renderApp({
    user: await createUser(),
    services: {maps: {MapView: FailingMapView}},
  });
  await screen.findByText('This could not be loaded');
  return app;
}

beforeEach(resetEmulators);

test('a screen that fails to render leaves the other screens usable', async () => {
  await renderWithFailingMap();

  await openMenuItem('My Contributions');

  expect(await screen.findByText('You have no reports yet.')).toBeOnTheScreen();
});

test('"Try again" renders the failed screen again', async () => {
  const {services} = await renderWithFailingMap();
  services.maps.MapView = fakeMaps.MapView;

  await pressButton('Try again');

  expect(await screen.findByTestId('map')).toBeOnTheScreen();
});
