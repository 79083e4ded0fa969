import {screen, waitFor} from '@testing-library/react-native';
import {fillField, pressButton, pressControl} from '../support/controls';
import {readCollection, resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {createReport} from '../support/reports';
import {submitAccountDeletion} from '../support/submitAccountDeletion';
import {createUser} from '../support/users';

beforeEach(resetEmulators);

test('acceptance 11: a deleted account’s 3 reports stay as anonymous, and it leaves the rankings', async () => {
  const maya = await createUser({displayName: 'Maya K.'});
  const tomas = await createUser({displayName: 'Tomás R.'});
  const report = await createReport(maya);
  await createReport(maya);
  await createReport(maya);
  expect(await readCollection('rankings/allTime/entries')).toMatchObject([
    {displayName: 'Maya K.', locatorPoints: 3},
  ]);
  const {navigate} = await renderApp({user: maya, route: 'Settings'});

  await pressButton('Delete account');
  await submitAccountDeletion(maya.password);

  await waitFor(async () =>
    expect(await readCollection('reports')).toMatchObject(
      Array(3).fill({status: 'uncleaned', reporterId: null}),
    ),
  );
  // His row distinguishes the loaded ranking from the previous tab's empty state.
  await createReport(tomas);
  await fillField('E-mail', tomas.email);
  await fillField('Password', tomas.password);
  await pressButton('Sign in');
  await screen.findByLabelText('Open menu');

  navigate('TrashDetail', {reportId: report.id});
  expect(await screen.findByText('Anonymous')).toBeOnTheScreen();

  navigate('Rankings');
  await pressControl('radio', 'All time');
  await pressControl('tab', 'Locator');
  expect(await screen.findByLabelText(/^Rank 1 · Tomás R\./)).toBeOnTheScreen();
  expect(screen.queryByText('Maya K.')).toBeNull();
});
