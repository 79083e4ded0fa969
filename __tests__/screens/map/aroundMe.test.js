import {screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {getRegionAround, toCoordinate} from '../../../src/utils/coordinates';
import {pressButton, pressControl} from '../../support/controls';
import {resetEmulators} from '../../support/emulators';
import {panMap} from '../../support/maps';
import {createBin, createIncident} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {cleanReport, createReport, offsetPosition} from '../../support/reports';
import {createUser} from '../../support/users';
import {waitUntilStored} from '../../support/waitUntilStored';

const EMPTY_MESSAGE = 'No trash reported nearby — be the first.';
const ORGANISATION = {orgId: 'council'};

let user;

beforeEach(async () => {
  await resetEmulators();
  user = await createUser();
});

function createReportAt(meters, comment, overrides) {
  const position = offsetPosition(DEMO_POSITION, meters);
  return createReport(user, {...position, comment, ...overrides});
}

const getPinName = title => new RegExp(`^Pin · ${title}`);
const findPin = title => screen.findByRole('button', {name: getPinName(title)});
const queryPin = title => screen.queryByLabelText(getPinName(title));
const getCircleCenter = () => screen.getByTestId('map-circle').props.center;

function returnToForeground() {
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener('active'),
  );
}

describe('search', () => {
  test('says so when nothing is nearby', async () => {
    await renderApp({user});

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test('pins the reports within 5 km and offers the nearest', async () => {
    await createReportAt(140, 'Bottles');
    await createReportAt(4900, 'Sofa');
    await createReportAt(-5100, 'Tyres');

    await renderApp({user});

    await screen.findByText('2 to clean within 5 km');
    expect(await findPin('Sofa')).toBeOnTheScreen();
    expect(queryPin('Tyres')).toBeNull();
    expect(screen.getByLabelText(/^Bottles.*140 m away/)).toBeOnTheScreen();
  });

  test('persists the radius and the filter', async () => {
    await createReportAt(100, 'Cups');
    await createReportAt(12_000, 'Jars', {categoryIds: ['glass', 'metal']});
    const {services, restartApp} = await renderApp({user});
    await pressControl('radio', '20 km');
    await pressButton('Filter');
    await pressControl('checkbox', 'Glass');
    await pressButton('Apply');
    await waitUntilStored(services, 'Jars');

    await restartApp();

    await screen.findByText('1 to clean within 20 km');
    expect(queryPin('Cups')).toBeNull();
  });

  test('moves with the user, but not with GPS jitter', async () => {
    await createReportAt(500, 'Bottles');
    const {setDevice} = await renderApp({user});
    await screen.findByText(/500 m away/);

    setDevice({position: offsetPosition(DEMO_POSITION, 30)});
    await screen.findByText(/470 m away/);
    expect(getCircleCenter()).toEqual(toCoordinate(DEMO_POSITION));

    const position = offsetPosition(DEMO_POSITION, 300);
    setDevice({position});
    await screen.findByText(/200 m away/);
    expect(getCircleCenter()).toEqual(toCoordinate(position));
  });

  test.each([
    ['refresh', () => pressButton('Refresh')],
    [
      'focus',
      async ({navigate}) => {
        navigate('BinDetail', {binId: 'missing'});
        await pressButton('Back');
      },
    ],
    ['foreground', returnToForeground],
  ])("shows another user's cleanup on %s", async (_, triggerRefresh) => {
    const report = await createReportAt(100, 'Bottles');
    AppState.addEventListener.mockClear();
    const app = await renderApp({user});
    await findPin('Bottles');
    await cleanReport(await createUser(), report);

    await triggerRefresh(app);

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  test('keeps its pins and offers a retry when a refresh fails', async () => {
    await createReportAt(100, 'Bottles');
    const {setDevice} = await renderApp({user});
    await findPin('Bottles');
    setDevice({serverState: 'failing'});

    await pressButton('Refresh');

    await screen.findByRole('button', {name: 'Try again'});
    expect(queryPin('Bottles')).toBeOnTheScreen();
  });
});

describe('bins and incidents', () => {
  test('bins appear at street zoom, unless their layer is off', async () => {
    await createBin(ORGANISATION, offsetPosition(DEMO_POSITION, 200));
    await renderApp({user});
    await screen.findByText(EMPTY_MESSAGE);
    expect(screen.queryByLabelText('Bin · Glass')).toBeNull();

    await panMap(getRegionAround(DEMO_POSITION, 400));
    await screen.findByLabelText('Bin · Glass');

    await pressButton('Filter');
    await pressControl('switch', /^Show bins/);
    await pressButton('Apply');
    expect(screen.queryByLabelText('Bin · Glass')).toBeNull();
  });

  test("an incident's warning pin opens its detail", async () => {
    await createIncident(ORGANISATION, {kind: 'toxic', note: 'Leaking drum'});
    await renderApp({user});

    await pressButton('Incident · Toxic waste');

    expect(await screen.findByText('Leaking drum')).toBeOnTheScreen();
  });

  test('the list reaches a bin without the map', async () => {
    const position = offsetPosition(DEMO_POSITION, 3000);
    await createBin(ORGANISATION, {...position, note: '240 litres'});
    await renderApp({user});
    await pressButton('See list');
    await pressControl('tab', 'Bins');

    await pressButton('Bin · Glass · 3 km away · 240 litres');

    expect(await screen.findByText('In service')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('lists the last result nearest first after a restart', async () => {
    await createReportAt(900, 'Sofa');
    await createReportAt(-140, 'Bottles');
    const {services, setDevice, restartApp} = await renderApp({user});
    await waitUntilStored(services, 'Sofa');
    setDevice({isOnline: false});
    await restartApp();

    await pressButton('See list');

    await screen.findByText(/You are offline. Last synced/);
    const captions = await screen.findAllByText(/m away/);
    expect(captions).toHaveLength(2);
    expect(captions[0]).toHaveTextContent(/^140 m away/);
  });

  test('does not claim that an area it never searched is empty', async () => {
    const {setDevice} = await renderApp({user});
    await screen.findByText(EMPTY_MESSAGE);
    setDevice({isOnline: false});

    await pressControl('radio', '20 km');

    await screen.findByText('This is unavailable offline');
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });

  test("pins the user's queued report, which opens from the queue", async () => {
    const {setDevice, navigate} = await renderApp({user});
    await screen.findByText(EMPTY_MESSAGE);
    setDevice({isOnline: false});
    await pressButton('Trash found');
    await pressControl('checkbox', 'Glass');
    await pressButton('Next');
    await pressButton(/^Send/);
    await screen.findByRole('button', {name: /Leave for others/});
    navigate('AroundMe');

    await pressButton('Pin · Glass · Pending upload');

    expect(
      await screen.findByRole('button', {name: 'Mark cleaned · +1 point'}),
    ).toBeOnTheScreen();
  });
});

describe('location', () => {
  const denied = {permissions: {location: 'denied'}};

  test('asks for the permission once', async () => {
    const requestPermission = jest.fn(async () => 'denied');
    const services = {permissions: {requestPermission}};
    const {restartApp} = await renderApp({user, device: denied, services});
    await pressButton('Search this area');
    await screen.findByText(EMPTY_MESSAGE);

    await restartApp();

    await screen.findByText(/Allow location access/);
    const names = requestPermission.mock.calls.flat();
    expect(names.filter(name => name === 'location')).toHaveLength(1);
  });

  test('opens on the profile country without the permission', async () => {
    await renderApp({user, device: denied});

    await screen.findByText(/Allow location access/);
    expect(screen.getByTestId('map').props.visibleRegion).toMatchObject({
      latitude: 46,
      longitude: 2,
    });
  });

  test('searches wherever the user moves the map', async () => {
    const lisbon = {lat: 38.72, lon: -9.14};
    await createReport(user, {...lisbon, comment: 'Cans'});
    await renderApp({user, device: denied});
    await panMap(getRegionAround(lisbon, 30_000));

    await pressButton('Search this area');

    expect(await findPin('Cans')).toBeOnTheScreen();
  });

  test('returns from a searched area to the position', async () => {
    await renderApp({user});
    await screen.findByText(EMPTY_MESSAGE);
    await panMap(getRegionAround({lat: 38.72, lon: -9.14}, 5000));
    await pressButton('Search this area');

    await pressButton('Back to my position');

    await waitFor(() =>
      expect(screen.getByTestId('map').props.visibleRegion).toMatchObject(
        toCoordinate(DEMO_POSITION),
      ),
    );
    expect(getCircleCenter()).toEqual(toCoordinate(DEMO_POSITION));
  });

  test.each([
    [{gpsState: 'searching'}, /Finding your position/],
    [{gpsState: 'disabled'}, /Location services are off/],
    [{position: {...DEMO_POSITION, accuracyMeters: 2000}}, /only approximate/],
  ])('explains the state %j', async (device, message) => {
    await renderApp({user, device});

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
