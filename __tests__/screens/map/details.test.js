import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {firestore} from '../../../functions/src/core/firebase';
import {navigationRef} from '../../../src/navigation/navigationRef';
import {pressButton, pressControl} from '../../support/controls';
import {readCollection, resetEmulators} from '../../support/emulators';
import {
  createBin,
  createIncident,
  createOrganisationMember,
} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {cleanReport, createReport, offsetPosition} from '../../support/reports';
import {createAdmin, createUser} from '../../support/users';
import {waitUntil} from '../../support/waitUntil';
import {waitUntilStored} from '../../support/waitUntilStored';

const ORGANISATION = {orgId: 'council'};

let reporter;
let viewer;

beforeEach(async () => {
  await resetEmulators();
  [reporter, viewer] = await Promise.all([
    createUser({displayName: 'Tomás R.'}),
    createUser(),
  ]);
});

function openReport({id}, user = viewer) {
  return renderApp({user, route: 'TrashDetail', params: {reportId: id}});
}

const findButton = name => screen.findByRole('button', {name});
const queryButton = name => screen.queryByRole('button', {name});

describe('Trash Detail', () => {
  test('the distance follows the user', async () => {
    const {setDevice} = await openReport(await createReport(reporter));
    await screen.findByText('0 m away');

    setDevice({position: offsetPosition(DEMO_POSITION, 140)});

    expect(await screen.findByText('140 m away')).toBeOnTheScreen();
  });

  test('"Open in Maps" passes the position to the maps app', async () => {
    Linking.openURL.mockResolvedValueOnce();
    await openReport(await createReport(reporter));

    await pressButton(/Open in Maps/);

    expect(Linking.openURL).toHaveBeenCalledWith(
      expect.stringContaining('48.867400,2.363600'),
    );
  });

  test('"Message reporter" opens their conversation about the report', async () => {
    const report = await createReport(reporter);
    await openReport(report);
    await screen.findByText('Tomás R.');

    await pressButton('Message reporter');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Conversation',
      params: {userId: reporter.id, reportId: report.id},
    });
  });

  test('an anonymous reporter cannot be messaged', async () => {
    await openReport(await createReport(reporter, {isNameHidden: true}));

    await screen.findByText('Anonymous');
    expect(queryButton('Message reporter')).toBeNull();
  });

  test('hazardous trash doubles the points on offer', async () => {
    const report = await createReport(reporter, {categoryIds: ['hazardous']});

    await openReport(report);

    expect(await findButton('Mark cleaned · +4 points')).toBeOnTheScreen();
  });

  test('the hidden reporter is offered the points of an own cleanup', async () => {
    const report = await createReport(reporter, {isNameHidden: true});

    await openReport(report, reporter);

    expect(await findButton('Mark cleaned · +1 point')).toBeOnTheScreen();
  });

  test("a cleaned report's after photo opens in the viewer", async () => {
    const report = await createReport(reporter);
    await cleanReport(viewer, report);
    await openReport(report);

    await pressButton('Enlarge photo · After');
    await screen.findByRole('heading', {name: 'After · 2 / 2'});
    await pressControl('tab', 'Photo · Before · 1 / 2');

    expect(screen.getByRole('heading', {name: /^Before/})).toBeOnTheScreen();
  });

  test('a cleaned report without photos names its cleaner and cannot be cleaned again', async () => {
    const report = await createReport(reporter);
    await cleanReport(viewer, report);
    await firestore
      .doc(`reports/${report.id}`)
      .update({photoUrls: [], cleanPhotoUrl: null});

    await openReport(report, reporter);

    await findButton('Message cleaner');
    expect(screen.getByText('No photo')).toBeOnTheScreen();
    expect(queryButton(/^Mark cleaned/)).toBeNull();
  });

  test('a removed report has its own state', async () => {
    const report = await createReport(reporter);
    await reporter.call('removeReport', {reportId: report.id});

    await openReport(report);

    expect(
      await screen.findByText('This report was removed'),
    ).toBeOnTheScreen();
  });

  test('a cleanup that is queued offline removes the pin and shows as pending', async () => {
    const report = await createReport(reporter);
    const {services, setDevice, navigate, restartApp} = await renderApp({
      user: reporter,
    });
    await waitUntilStored(services, report.id);
    setDevice({isOnline: false});
    await restartApp();
    await pressButton(/^Pin · Plastic/);
    await pressButton('Mark cleaned · +1 point');
    await pressButton('Confirm cleanup');
    await waitUntil(
      () => navigationRef.getCurrentRoute().name !== 'MarkCleaned',
    );

    navigate('AroundMe');
    await screen.findByText('0 to clean within 5 km');
    navigate('TrashDetail', {reportId: report.id});

    expect(await screen.findByText(/Your cleanup is saved/)).toBeOnTheScreen();
  });

  test('"Report abuse" stores a flag with the chosen reason', async () => {
    const report = await createReport(reporter);
    await openReport(report);

    await pressButton('Report abuse');
    await pressControl('radio', /litter/i);
    await pressButton(/^Send/);

    const flag = await waitUntil(
      async () => (await readCollection('abuseFlags'))[0],
    );
    expect(flag).toMatchObject({targetId: report.id, byUserId: viewer.id});
  });

  test('an open incident is announced and links back to its report', async () => {
    const report = await createReport(reporter, {comment: 'Drums'});
    await createIncident(ORGANISATION, {reportId: report.id, kind: 'toxic'});
    await openReport(report);

    await pressButton('View');

    await screen.findByText(/Keep your distance/);
    expect(await findButton(/^Drums.*Linked report/)).toBeOnTheScreen();
  });

  test('only an admin is offered moderation', async () => {
    await openReport(await createReport(reporter), await createAdmin());

    await pressButton('More options');

    expect(await findButton('Take action')).toBeOnTheScreen();
    expect(queryButton('Raise an incident')).toBeNull();
  });

  test('a verified member can raise an incident in the territory', async () => {
    const report = await createReport(reporter);
    await openReport(report, await createOrganisationMember());

    await pressButton('More options');

    expect(await findButton('Raise an incident')).toBeOnTheScreen();
    expect(queryButton('Take action')).toBeNull();
  });
});

describe('Nearest suitable bin', () => {
  const createBinAt = (meters, overrides) =>
    createBin(ORGANISATION, {
      ...offsetPosition(DEMO_POSITION, meters),
      ...overrides,
    });

  test('lists the active matching bins within 2 km, nearest first', async () => {
    await createBinAt(1900, {categoryIds: ['metal', 'paper']});
    await createBinAt(300);
    await createBinAt(2100);
    await createBinAt(100, {active: false});
    await createBinAt(50, {categoryIds: ['paper']});
    const categoryIds = ['glass', 'metal'];
    await openReport(await createReport(reporter, {categoryIds}));

    await pressButton('Nearest suitable bin · Glass, 300 m from this spot');

    const cards = await screen.findAllByRole('button', {name: /^Bin · /});
    expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
      'Bin · Glass · 300 m from this spot',
      'Bin · Metal · 1.9 km from this spot',
    ]);
  });

  test('has an empty state', async () => {
    await openReport(await createReport(reporter));

    await pressButton(/^Nearest suitable bin/);

    expect(
      await screen.findByRole('heading', {name: 'No suitable bin within 2 km'}),
    ).toBeOnTheScreen();
  });
});

test("Bin Detail offers editing to the bin's organisation", async () => {
  const member = await createOrganisationMember();
  const bin = await createBin(member);

  await renderApp({user: member, route: 'BinDetail', params: {binId: bin.id}});

  expect(await findButton('Edit')).toBeOnTheScreen();
});

test.each([
  ['TrashDetail', {reportId: '../users/someone'}, 'Report not found'],
  ['BinDetail', {binId: '__name__'}, 'Bin not found'],
  ['IncidentDetail', {incidentId: 'x'.repeat(2000)}, 'Incident not found'],
])('%s treats a malformed id as not found', async (route, params, message) => {
  await renderApp({user: viewer, route, params});

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
