import {screen} from '@testing-library/react-native';
import {pressButton, pressControl} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {pressMap} from '../support/maps';
import {createOrganisationMember} from '../support/organisations';
import {renderApp} from '../support/renderApp';
import {createReport, offsetPosition} from '../support/reports';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 7: a glass bin added 300 m from a glass report is its nearest suitable bin', async () => {
  const report = await createReport(await createUser(), {
    categoryIds: ['glass'],
    comment: 'Broken bottles',
  });
  await renderApp({
    user: await createOrganisationMember(),
    route: 'Organisation',
  });

  await pressControl('tab', 'Bins');
  await pressButton('Add bin');
  await pressControl('checkbox', 'Glass');
  await pressMap(offsetPosition(report, 300));
  await pressButton('Save');
  await pressControl('tab', 'Reports');
  await pressButton(/^Broken bottles/);
  await pressButton('Nearest suitable bin · Glass, 300 m from this spot');

  expect(
    await screen.findByRole('button', {
      name: 'Bin · Glass · 300 m from this spot',
    }),
  ).toBeOnTheScreen();
});
