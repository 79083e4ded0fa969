import {screen} from '@testing-library/react-native';
import {DAY_MS} from '@tidypin/domain';
import {signOut} from 'firebase/auth';
import {pressButton} from '../support/controls';
import {resetEmulators} from '../support/emulators';
import {renderApp} from '../support/renderApp';
import {cleanReport, createReport} from '../support/reports';
import {createUser} from '../support/users';
import {waitUntilStored} from '../support/waitUntilStored';

const BERLIN = {lat: 52.52, lon: 13.405};
const OPEN_SEA = {lat: 30, lon: -40};

let user;

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
});

describe('Dashboard', () => {
  test("separates the user's totals from the worldwide ones", async () => {
    const neighbour = await createUser({displayName: 'Tomás R.'});
    await createReport(user);
    await createReport(user);
    await cleanReport(neighbour, await createReport(user));
    await cleanReport(user, await createReport(neighbour));

    await renderApp({user, route: 'Dashboard'});

    expect(await screen.findByLabelText('Registered · 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Cleaned · 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Uncleaned · 2')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Worldwide · Registered · 4'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Worldwide · Cleaned · 2')).toBeOnTheScreen();
  });

  test('describes the last 12 months as text, without older reports', async () => {
    await createReport(user, {now: new Date(Date.now() - 400 * DAY_MS)});
    await createReport(user);

    await renderApp({user, route: 'Dashboard'});

    expect(
      await screen.findByRole('image', {name: /registered/}),
    ).toHaveAccessibleName(
      /^(\w+ \d{4}: 0 registered, 0 cleaned · ){11}\w+ \d{4}: 1 registered, 0 cleaned$/,
    );
  });

  test('shows the cached counts and their age after an offline restart', async () => {
    await createReport(user);
    const {services, setDevice, restartApp, navigate} = await renderApp({
      user,
      route: 'Dashboard',
    });
    await waitUntilStored(services, 'worldwide');

    setDevice({isOnline: false});
    await restartApp();
    navigate('Dashboard');

    expect(
      await screen.findByText(/^You are offline. Last synced/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Registered · 1')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Worldwide · Registered · 1'),
    ).toBeOnTheScreen();
  });

  test('loads on "Try again" after a server failure', async () => {
    const {setDevice} = await renderApp({
      user,
      route: 'Dashboard',
      device: {serverState: 'failing'},
    });
    await screen.findByText('This could not be loaded');

    setDevice({serverState: 'available'});
    await pressButton('Try again');

    expect(await screen.findByLabelText('Registered · 0')).toBeOnTheScreen();
  });
});

test('signs out while the Dashboard and Rankings are mounted', async () => {
  await cleanReport(await createUser(), await createReport(user));
  const {services, navigate} = await renderApp({user, route: 'Rankings'});
  await screen.findByTestId('pinned-row');
  navigate('Dashboard');
  await screen.findByLabelText('Registered · 1');

  await signOut(services.firebase.auth);

  expect(
    await screen.findByRole('button', {name: 'Sign in'}),
  ).toBeOnTheScreen();
});

describe('Statistics', () => {
  test('counts a report once in the total and once in each of its categories', async () => {
    await createReport(user, {categoryIds: ['plastic', 'glass']});
    await createReport(user, {categoryIds: ['plastic']});

    await renderApp({user, route: 'Statistics'});

    expect(
      await screen.findByLabelText('In total · 2 reports'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Plastic · 67% · 2 reports'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Glass · 33% · 1 report')).toBeOnTheScreen();
  });

  test('ranks countries by cleanups and lists "Unknown" without a rank', async () => {
    for (const position of [BERLIN, BERLIN, {}, OPEN_SEA]) {
      await cleanReport(user, await createReport(user, position));
    }

    await renderApp({user, route: 'Statistics'});

    expect(await screen.findByLabelText('1 · Germany · 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 · France · 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unknown · 1')).toBeOnTheScreen();
  });

  test('is empty when the only report was removed', async () => {
    const report = await createReport(user);
    await user.call('removeReport', {reportId: report.id});

    await renderApp({user, route: 'Statistics'});

    expect(await screen.findByText('Nothing to count yet')).toBeOnTheScreen();
  });
});
