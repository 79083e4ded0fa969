import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/controls';
import {readDocument, resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {sendReport} from '../support/reportFlow';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 2: a report left for others is uncleaned on Around Me and earns 1 Locator point', async () => {
  const user = await createUser();
  await renderApp({user});

  await sendReport('Plastic');
  await pressButton('Leave for others');

  expect(
    await screen.findByRole('button', {name: 'Pin · Plastic · Uncleaned'}),
  ).toBeOnTheScreen();
  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    locatorPoints: 1,
  });
});
