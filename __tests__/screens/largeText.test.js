import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {pressButton, pressControl} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {cleanReport, createReport} from '../support/reports';
import {createUser} from '../support/users';

let user;

beforeAll(() => {
  const metrics = {...Dimensions.get('window'), fontScale: 2};
  Dimensions.set({window: metrics, screen: metrics});
});

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
});

test('the search radius is chosen in a sheet', async () => {
  await renderApp({user});

  await pressButton(/radius · 5.km/);
  await pressControl('radio', /^20.km/);

  expect(
    await screen.findByRole('button', {name: /radius · 20.km/}),
  ).toBeOnTheScreen();
});

test('the leader of a ranking is a row whose name scales to 200%', async () => {
  const cleaner = await createUser({displayName: 'Tomás R.'});
  await cleanReport(cleaner, await createReport(user));

  await renderApp({user, route: 'Rankings'});

  expect(await screen.findByText('Tomás R.')).toHaveProp(
    'maxFontSizeMultiplier',
    2,
  );
  expect(screen.queryByText('2 points')).not.toBeOnTheScreen();
});

test('an e-mail address can wrap before "@" and "."', async () => {
  const [localPart] = user.email.split('@');

  await renderApp({user, route: 'Settings'});

  expect(
    await screen.findByText(`${localPart}\u200B@example\u200B.org`),
  ).toBeOnTheScreen();
});
