import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/controls';
import {readDocument, resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {createReport, offsetPosition} from '../support/reports';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test("acceptance 3: cleaning another user's report within 200 m earns 2 points and removes its pin", async () => {
  const report = await createReport(await createUser());
  const cleaner = await createUser({displayName: 'Tomás R.'});
  await renderApp({
    user: cleaner,
    device: {position: offsetPosition(report, 150)},
  });

  await pressButton(/^Pin · Plastic/);
  await pressButton('Mark cleaned · +2 points');
  await pressButton('Camera');
  await pressButton('Confirm cleanup');

  expect(await screen.findByText('+2 Cleaner points')).toBeOnTheScreen();
  expect(await readDocument(`reports/${report.id}`)).toMatchObject({
    status: 'cleaned',
    cleanerId: cleaner.id,
    cleanPhotoUrl: expect.any(String),
  });
  expect(await readDocument(`users/${cleaner.id}`)).toMatchObject({
    cleanerPoints: 2,
  });
  await pressButton('Done');
  expect(
    await screen.findByText('No trash reported nearby — be the first.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /^Pin · Plastic/})).toBeNull();
});
