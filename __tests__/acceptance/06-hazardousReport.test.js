import {screen} from '@testing-library/react-native';
import {readDocument, resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {sendReport} from '../support/reportFlow';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 6: a hazardous report earns 2 Locator points', async () => {
  const user = await createUser();
  await renderApp({user});

  await sendReport('Hazardous');

  expect(screen.getByText('+2 Locator points')).toBeOnTheScreen();
  expect(await readDocument(`users/${user.id}`)).toMatchObject({
    locatorPoints: 2,
  });
});
