import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/controls';
import {readCollection, resetEmulators} from '../support/emulators';
import {pressMap} from '../support/maps';
import {renderApp} from '../support/renderApp';
import {openLocationStep} from '../support/reportFlow';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 12: without location permission, sending waits for a manual pin', async () => {
  const pin = {lat: 45.764, lon: 4.8357};
  await renderApp({
    user: await createUser(),
    device: {permissions: {location: 'denied'}},
  });

  await openLocationStep();

  expect(await screen.findByText('Place the pin')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();

  await pressMap(pin);
  await pressButton('Send');
  await screen.findByText('Report sent');

  expect(await readCollection('reports')).toMatchObject([pin]);
});
