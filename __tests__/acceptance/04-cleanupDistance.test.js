import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {createReport, offsetPosition} from '../support/reports';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 4: Mark cleaned from 500 m states the 200 m rule', async () => {
  const report = await createReport(await createUser());
  await renderApp({
    user: await createUser({displayName: 'Tomás R.'}),
    device: {position: offsetPosition(report, 500)},
  });

  await pressButton(/^Pin · Plastic/);
  await pressButton(/^Mark cleaned/);
  await pressButton('Camera');
  await screen.findByRole('button', {name: 'Remove photo'});

  expect(
    await screen.findByText(
      'You need to be within 200 m to mark this cleaned.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Confirm cleanup'})).toBeDisabled();
});
