import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/controls';
import {
  readCollection,
  readDocument,
  resetEmulators,
} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {sendReport} from '../support/reportFlow';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 2: a report with 1 photo, left for others, is uncleaned on Around Me and earns 1 Locator point', async () => {
  const user = await createUser();
  await renderApp({user});

  await sendReport('Plastic');
  await pressButton('Leave for others');

  expect(
    await screen.findByRole('button', {name: 'Pin · Plastic · Uncleaned'}),
  ).toBeOnTheScreen();
  expect(await readCollection('reports')).toMatchObject([
    {photoUrls: [expect.any(String)]},
  ]);
  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    locatorPoints: 1,
  });
});
