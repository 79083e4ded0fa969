import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {DEMO_POSITION} from '../../../dev/seed/demoAccounts';
import {firestore} from '../../../functions/src/core/firebase';
import {navigationRef} from '../../../src/navigation/navigationRef';
import {fillField, pressButton, pressControl} from '../../support/controls';
import {readCollection, resetEmulators} from '../../support/emulators';
import {
  createIncident,
  createOrganisationMember,
} from '../../support/organisations';
import {renderApp} from '../../support/renderApp';
import {enqueueReport, sendReport} from '../../support/reportFlow';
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

describe('"Manage my report"', () => {
  async function chooseOption(label) {
    await pressButton('More options');
    await pressButton('Manage my report');
    await pressButton(label);
  }

  async function editComment(comment) {
    await chooseOption('Edit comment');
    await fillField('Comment', comment);
    await pressButton('Save');
  }

  test("is not offered for another user's report", async () => {
    await openReport(await createReport(reporter));

    await pressButton('More options');

    await findButton('Open in Maps');
    expect(queryButton('Manage my report')).toBeNull();
  });

  test('changes the comment', async () => {
    await openReport(await createReport(reporter), reporter);

    await editComment('Cans by the gate');

    expect(
      await screen.findByRole('heading', {name: 'Cans by the gate'}),
    ).toBeOnTheScreen();
  });

  test('shows a hidden name again', async () => {
    const report = await createReport(reporter, {isNameHidden: true});
    await openReport(report, reporter);

    await chooseOption('Show my name');

    expect(await screen.findByText('Tomás R.')).toBeOnTheScreen();
  });

  test('returns to the map after a deletion', async () => {
    await openReport(await createReport(reporter), reporter);

    await chooseOption('Delete report');
    await pressButton('Delete');

    expect(await screen.findByText('0 to clean within 5 km')).toBeOnTheScreen();
  });

  test('shows a new comment that is still queued', async () => {
    const {setDevice, navigate} = await renderApp({user: reporter});
    await sendReport();
    const [{id}] = await readCollection('reports');
    navigate('TrashDetail', {reportId: id});
    await screen.findByText('Uncleaned');
    setDevice({isOnline: false});
    await pressButton(/^Mark cleaned/);
    await pressButton('Confirm cleanup');
    await pressButton('Done');
    navigate('TrashDetail', {reportId: id});

    await editComment('Cans by the gate');

    expect(
      await screen.findByRole('heading', {name: 'Cans by the gate'}),
    ).toBeOnTheScreen();
  });

  test('hides the name of a report that is still queued', async () => {
    await renderApp({user: reporter, device: {mediaFault: 'refuse'}});
    await enqueueReport();
    await pressButton(/^Pin · Plastic/);

    await chooseOption('Hide my name');

    expect(await screen.findByText('Anonymous')).toBeOnTheScreen();
  });
});

test.each([
  ['TrashDetail', {reportId: '../users/someone'}, 'Report not found'],
  ['BinDetail', {binId: '__name__'}, 'Bin not found'],
  ['IncidentDetail', {incidentId: 'x'.repeat(2000)}, 'Incident not found'],
])('%s treats a malformed id as not found', async (route, params, message) => {
  await renderApp({user: viewer, route, params});

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
