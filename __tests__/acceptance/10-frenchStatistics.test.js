import {screen} from '@testing-library/react-native';
import {openMenuItem} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {createReport} from '../support/reports';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 10: Statistics shows category labels in French', async () => {
  const user = await createUser({language: 'fr'});
  await createReport(user, {categoryIds: ['plastic', 'glass']});
  await renderApp({user});

  await openMenuItem('Statistiques', 'Ouvrir le menu');

  expect(await screen.findByLabelText(/^Plastique · 50/)).toHaveTextContent(
    /Plastique/,
  );
  expect(screen.getByLabelText(/^Verre · 50/)).toHaveTextContent(/Verre/);
  expect(screen.queryByText('Glass')).not.toBeOnTheScreen();
});
